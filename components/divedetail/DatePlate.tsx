import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DiveSummary} from '../../services/logbook/logbook-service';
import {radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {joinFacts} from '../../translation/formatter';
import {useFormat} from '../generic/hooks/use-format';
import {Text} from '../generic/Text';

export function DatePlate({
  date,
  number,
}: Pick<DiveSummary, 'date' | 'number'>): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <View
      accessible
      role="group"
      aria-label={joinFacts(
        t('dive.numbered', {number}),
        format.date(date, 'long'),
      )}
      style={styles.plate}>
      <View style={styles.date}>
        <Text variant="caption" weight="regular" color="quiet">
          {format.date(date, 'weekday')}
        </Text>
        <Text weight="bold">{format.date(date, 'dayAndMonth')}</Text>
        <Text variant="caption" weight="regular" color="quiet">
          {date.slice(0, 4)}
        </Text>
      </View>
      <View style={styles.number}>
        <Text
          variant="subtitle"
          color="onAction"
          align="center"
          maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(theme => ({
  plate: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: theme.panel,
  },
  date: {alignItems: 'center', paddingHorizontal: space.sm},
  number: {
    minWidth: 58,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: theme.action,
  },
}));
