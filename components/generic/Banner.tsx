import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {type Tone, TONES} from '../../stylesheets/themes';
import {radius, space} from '../../stylesheets/tokens';
import {useTheme} from '../../stylesheets/use-theme';
import {useAnnouncement} from './hooks/use-announcement';
import {type Glyph, Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';
import {TONE_ICONS} from './tone-icons';
import {Touchable} from './Touchable';

interface Props {
  message: string;
  tone: Tone;
  icon?: Glyph;
  onPress?: () => void;
  /** Reads it out as it appears. An error always is. */
  isAnnounced?: boolean;
}

export function Banner({
  message,
  tone,
  icon = TONE_ICONS[tone],
  onPress,
  isAnnounced,
}: Props): ReactElement {
  const theme = useTheme();
  const {ink, ground} = TONES[tone];
  const isError = tone === 'red' && !onPress;
  useAnnouncement(isError || isAnnounced ? message : null);
  const banner = (
    <Row
      gap="md"
      role={isError ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: theme[ground]}]}>
      <Icon glyph={icon} color={ink} />
      <Text variant="label" color={ink} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon glyph={ChevronRight} color={ink} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{banner}</Touchable> : banner;
}

const styles = StyleSheet.create({
  banner: {borderRadius: radius.control, padding: space.md},
  message: {flex: 1},
});
