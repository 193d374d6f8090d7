import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TripFacts} from '../../models/trips/facts';
import {assessReadiness} from '../../models/trips/readiness';
import {Button} from '../generic/Button';
import {Column, Panel} from '../generic/Layout';
import {ReadinessMeter} from './ReadinessMeter';
import {ReadinessRows} from './ReadinessRows';

export function ReadinessPanel({facts}: {facts: TripFacts}): ReactElement {
  const {t} = useTranslation();
  const [wantsAll, setWantsAll] = useState(false);
  const rows = assessReadiness(facts);
  // Once the diving has begun, what is in order makes room for the dives.
  const shown =
    wantsAll || facts.logged.diveCount === 0
      ? rows
      : rows.filter(row => row.level !== 'green');
  return (
    <Column gap="xs">
      <Panel>
        <ReadinessMeter rows={rows} />
      </Panel>
      <ReadinessRows facts={facts} rows={shown} />
      {shown.length < rows.length && (
        <Button
          kind="plain"
          icon={ChevronDown}
          label={t('trips.readiness.showReady')}
          onPress={() => setWantsAll(true)}
        />
      )}
    </Column>
  );
}
