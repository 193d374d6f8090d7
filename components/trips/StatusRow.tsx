import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Level} from '../../models/trips/findings';
import {TONES} from '../../stylesheets/themes';
import {radius} from '../../stylesheets/tokens';
import {useTheme} from '../../stylesheets/use-theme';
import {Icon} from '../generic/Icon';
import {Column, Row} from '../generic/Layout';
import {ListRow} from '../generic/ListRow';
import {Text} from '../generic/Text';
import {TONE_ICONS} from '../generic/tone-icons';

const DISCS = {
  red: {...TONES.red, glyph: X},
  amber: {ink: 'navy', ground: 'amberFill', glyph: TONE_ICONS.amber},
  green: {...TONES.green, glyph: TONE_ICONS.green},
} as const;

interface Props {
  level: Level;
  title: string;
  reasons: readonly string[];
  /** Replaces the level's own word. */
  word?: string;
  onPress?: () => void;
}

export function StatusRow({
  level,
  title,
  reasons,
  word,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const {ink, ground, glyph} = DISCS[level];
  return (
    <ListRow
      title={title}
      subtitle={reasons[0]}
      onPress={onPress}
      leading={
        <View style={[styles.disc, {backgroundColor: theme[ground]}]}>
          <Icon glyph={glyph} color={ink} />
        </View>
      }
      trailing={
        onPress && (
          <Row gap="xs">
            <Text variant="caption" color={level}>
              {word ?? t(`trips.readiness.levels.${level}`)}
            </Text>
            <Icon glyph={ChevronRight} />
          </Row>
        )
      }>
      {reasons.length > 1 && (
        <Column gap="xs">
          {reasons.slice(1).map((reason, index) => (
            <Text key={index} variant="secondary" color="quiet">
              {reason}
            </Text>
          ))}
        </Column>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
