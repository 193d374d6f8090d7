import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {TripFacts} from '../../models/trips/facts';
import type {ReadinessRow} from '../../models/trips/readiness';
import {useFormat} from '../generic/hooks/use-format';
import {useToday} from '../generic/hooks/use-today';
import {useAppNavigation} from '../routes';
import {openFinding} from './fixes';
import {StatusRow} from './StatusRow';
import {describeFinding} from './wording';

interface Props {
  facts: TripFacts;
  rows: readonly ReadinessRow[];
}

export function ReadinessRows({facts, rows}: Props): ReactElement {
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
            describeFinding(finding, facts, format, today),
          )}
          onPress={() => openFinding(navigation, facts.trip, findings[0])}
        />
      ))}
    </View>
  );
}
