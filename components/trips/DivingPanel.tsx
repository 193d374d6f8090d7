import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {TripFacts} from '../../models/trips/facts';
import {DeepPanel} from '../generic/DeepPanel';
import {useFormat} from '../generic/hooks/use-format';
import {Column, SideBySide} from '../generic/Layout';
import {ProgressBar} from '../generic/Progress';
import {Text} from '../generic/Text';
import {describeProgress} from './wording';

/** How much diving a trip has had. */
export function DivingPanel({facts}: {facts: TripFacts}): ReactElement {
  const format = useFormat();
  const {t} = format;
  const {trip, logged} = facts;
  const totals = [
    [t('trips.diving.time'), format.totalTime(logged.bottomTimeMin)],
    [t('trips.diving.deepest'), format.quantity('depth', logged.deepestM)],
  ];
  return (
    <DeepPanel>
      <Column gap="md">
        <Text variant="title" color="white">
          {describeProgress(facts, format)}
        </Text>
        {trip.plannedDives ? (
          <ProgressBar
            label={t('trips.diving.dives')}
            fraction={logged.diveCount / trip.plannedDives}
            color="sky"
            trackColor="navy"
          />
        ) : null}
        {logged.diveCount > 0 && (
          <SideBySide>
            {totals.map(([label, value]) => (
              <View key={label}>
                <Text variant="secondary" color="mist">
                  {label}
                </Text>
                <Text variant="heading" color="white">
                  {value}
                </Text>
              </View>
            ))}
          </SideBySide>
        )}
      </Column>
    </DeepPanel>
  );
}
