import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ReadinessRow} from '../../models/trips/readiness';
import type {Trip} from '../../models/trips/trip';
import {useFormat} from '../generic/hooks/use-format';
import {useToday} from '../generic/hooks/use-today';
import {useAppNavigation} from '../routes';
import {openFinding} from './fixes';
import {StatusRow} from './StatusRow';
import {describeFinding} from './wording';

interface Props {
  trip: Trip;
  rows: readonly ReadinessRow[];
  /** Called as a row leads elsewhere. */
  onLeave?: () => void;
}

export function ReadinessRows({trip, rows, onLeave}: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  const navigation = useAppNavigation();
  return (
    <View>
      {rows.map(({subject, level, findings}) => (
        <StatusRow
          key={subject}
          level={level}
          title={format.t(`trips.readiness.subjects.${subject}`)}
          reasons={findings.map(finding =>
            describeFinding(finding, format, today),
          )}
          onPress={() => {
            onLeave?.();
            openFinding(navigation, trip, findings[0]);
          }}
        />
      ))}
    </View>
  );
}
