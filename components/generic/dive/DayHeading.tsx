import type {ReactElement} from 'react';
import type {DiveSummary} from '../../../services/logbook/logbook-service';
import {PAGE_MARGIN, space} from '../../../stylesheets/tokens';
import {themedStyles} from '../../../stylesheets/use-theme';
import {useFormat} from '../hooks/use-format';
import {Row} from '../Layout';
import {Text} from '../Text';

export function DayHeading({
  date,
  location,
}: Pick<DiveSummary, 'date' | 'location'>): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Row style={styles.band}>
      <Text role="heading" aria-level={2} variant="label">
        {format.date(date, 'withWeekday')}
      </Text>
      <Text
        variant="secondary"
        color="quiet"
        align="right"
        style={styles.location}>
        {location}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(theme => ({
  band: {
    marginTop: -1,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: space.sm,
    backgroundColor: theme.panel,
  },
  location: {flex: 1},
}));
