import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {TripFacts} from '../../models/trips/facts';
import {assessReadiness} from '../../models/trips/readiness';
import {stageOn} from '../../models/trips/timeline';
import {space} from '../../stylesheets/tokens';
import {joinFacts} from '../../translation/formatter';
import {DeepPanel} from '../generic/DeepPanel';
import {useFormat} from '../generic/hooks/use-format';
import {useToday} from '../generic/hooks/use-today';
import {Panel, Row} from '../generic/Layout';
import {Text} from '../generic/Text';
import {Touchable} from '../generic/Touchable';
import {useAppNavigation} from '../routes';
import {ReadinessMeter} from './ReadinessMeter';
import {StagePill} from './StagePill';
import {describeProgress} from './wording';

/** A current or upcoming trip in the list. */
export function TripCard({facts}: {facts: TripFacts}): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const {trip} = facts;
  const now = stageOn(trip, useToday());
  return (
    <Touchable
      onPress={() => navigation.navigate('TripDetail', {tripId: trip.id})}>
      <DeepPanel style={styles.top}>
        <Row wrap style={styles.headline}>
          <Text variant="subtitle" color="white" style={styles.destination}>
            {trip.destination}
          </Text>
          <StagePill stage={now} />
        </Row>
        <Text variant="secondary" color="white">
          {joinFacts(
            format.dateRange(trip.startDate, trip.endDate),
            now.stage === 'underWay'
              ? describeProgress(facts, format)
              : trip.shopName,
          )}
        </Text>
      </DeepPanel>
      <Panel style={styles.bottom}>
        <ReadinessMeter rows={assessReadiness(facts)} />
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  top: {
    paddingTop: space.md,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  bottom: {
    paddingTop: space.md,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  headline: {justifyContent: 'space-between'},
  destination: {maxWidth: '100%'},
});
