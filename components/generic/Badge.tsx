import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {type Tone, TONES} from '../../stylesheets/themes';
import {radius, space} from '../../stylesheets/tokens';
import {useTheme} from '../../stylesheets/use-theme';
import {type Glyph, Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';
import {TONE_ICONS} from './tone-icons';

interface Props {
  label: string;
  tone: Tone;
  icon?: Glyph;
}

export function Badge({
  label,
  tone,
  icon = TONE_ICONS[tone],
}: Props): ReactElement {
  const theme = useTheme();
  const {ink, ground} = TONES[tone];
  return (
    <Row>
      <Row gap="xs" style={[styles.badge, {backgroundColor: theme[ground]}]}>
        <Icon glyph={icon} color={ink} size={14} />
        <Text variant="caption" color={ink} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: radius.card,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
  label: {flexShrink: 1},
});
