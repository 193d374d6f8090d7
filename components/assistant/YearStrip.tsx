import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Destination} from '../../models/assistant/guide';
import {
  dateInMonth,
  isInSeason,
  MONTHS,
  shiftMonth,
  waterTempIn,
} from '../../models/assistant/seasons';
import {themedStyles} from '../../stylesheets/use-theme';
import {joinFacts} from '../../translation/formatter';
import {useFormat} from '../generic/hooks/use-format';
import {IconButton} from '../generic/IconButton';
import {Column, Row} from '../generic/Layout';
import {Text} from '../generic/Text';

const WARMEST_HEIGHT = 26;
const HEIGHT_PER_DEGREE = 2;

interface Props {
  destination: Destination;
  month: number;
  onChange: (month: number) => void;
}

/** Steps through the year. A bar's height is the water's warmth, and its colour the season. */
export function YearStrip({destination, month, onChange}: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const {t} = format;
  const warmestC = Math.max(...destination.waterTempsC);
  const isGood = isInSeason(destination, month);
  return (
    <Row gap="xs">
      <IconButton
        icon={ChevronLeft}
        label={t('assistant.card.earlierMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Column fill gap="xs">
        <Row aria-hidden gap="xs" style={styles.bars}>
          {MONTHS.map(each => (
            <View
              key={each}
              style={[
                styles.bar,
                {
                  height:
                    WARMEST_HEIGHT -
                    HEIGHT_PER_DEGREE *
                      (warmestC - waterTempIn(destination, each)),
                },
                isInSeason(destination, each) && styles.inSeason,
                each === month && styles.chosen,
              ]}
            />
          ))}
        </Row>
        <Text
          variant="label"
          align="center"
          accessibilityLiveRegion="polite"
          color={isGood ? 'text' : 'amber'}>
          {joinFacts(
            format.date(dateInMonth(month), 'month'),
            t(`assistant.card.${isGood ? 'inSeason' : 'offSeason'}`),
          )}
        </Text>
      </Column>
      <IconButton
        icon={ChevronRight}
        label={t('assistant.card.laterMonth')}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}

const useStyles = themedStyles(theme => ({
  bars: {alignItems: 'flex-end'},
  bar: {flex: 1, borderRadius: 3, backgroundColor: theme.hairline},
  inSeason: {backgroundColor: theme.water},
  chosen: {backgroundColor: theme.action},
}));
