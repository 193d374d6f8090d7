import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Column, Row} from './Layout';
import {Text} from './Text';

export interface Bar {
  label: string;
  count: number;
}

/** The rest of the line is left for the longest bar's figure. */
const LONGEST_BAR_PERCENT = 80;

/** Bars lie on their side, so that any number of them, with any labels, fits a phone. */
export function BarChart({bars}: {bars: readonly Bar[]}): ReactElement {
  const styles = useStyles();
  const most = Math.max(...bars.map(bar => bar.count));
  return (
    <Column role="list" gap="xs">
      {bars.map(({label, count}) => (
        <Row key={label} accessible role="listitem">
          <Text
            variant="secondary"
            color="quiet"
            align="right"
            maxFontSizeMultiplier={1.2}
            style={styles.label}>
            {label}
          </Text>
          <Row fill>
            <View
              style={[
                styles.bar,
                count === most && styles.longest,
                {width: `${(count / most) * LONGEST_BAR_PERCENT}%`},
              ]}
            />
            <Text
              variant="label"
              color={count === 0 ? 'quiet' : 'text'}
              maxFontSizeMultiplier={1.2}>
              {count}
            </Text>
          </Row>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(theme => ({
  label: {width: 76},
  bar: {
    minWidth: 2,
    height: 22,
    borderTopRightRadius: radius.small,
    borderBottomRightRadius: radius.small,
    backgroundColor: theme.lagoon,
  },
  longest: {backgroundColor: theme.action},
}));
