import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {v7 as timeOrderedId} from 'uuid';
import type {PatchOf} from '../../models/sync/record-types';
import {packingList} from '../../models/trips/packing';
import {Absent} from '../generic/Absent';
import {Badge} from '../generic/Badge';
import {useLiveQuery, useRecord} from '../generic/hooks/use-live-query';
import {useSave} from '../generic/hooks/use-save';
import {Column, Row} from '../generic/Layout';
import {PageTitle} from '../generic/PageTitle';
import {ProgressBar} from '../generic/Progress';
import {Screen} from '../generic/Screen';
import {Section} from '../generic/Section';
import {Text} from '../generic/Text';
import type {RouteProps} from '../routes';
import {NewPackingItem} from './NewPackingItem';
import {PackingRow} from './PackingRow';

function PackingProgress({
  packed,
  total,
}: {
  packed: number;
  total: number;
}): ReactElement {
  const {t} = useTranslation();
  const isDone = packed === total;
  return (
    <>
      <Row>
        <Column fill>
          <Text variant="heading">
            {t('trips.packing.progress', {packed, total})}
          </Text>
        </Column>
        {isDone && <Badge tone="green" label={t('trips.packing.done')} />}
      </Row>
      <ProgressBar
        label={t('trips.packing.title')}
        fraction={isDone ? 1 : packed / total}
        color={isDone ? 'green' : 'action'}
      />
    </>
  );
}

export function Packing({route}: RouteProps<'Packing'>): ReactElement {
  const {tripId} = route.params;
  const {t} = useTranslation();
  const save = useSave();
  const change = useCallback(
    (update: PatchOf<'trip'>) => save([{type: 'trip', id: tripId, update}]),
    [save, tripId],
  );
  const trip = useRecord('trip', tripId);
  const gear = useLiveQuery({
    key: ['packingGear'],
    topics: ['gear'],
    read: ({records}) => records.all('gear'),
  });
  if (!trip || !gear) {
    return <Absent record={trip === null ? null : undefined} />;
  }

  const {groups, packedCount, itemCount} = packingList(trip, gear);

  return (
    <Screen footer={<PackingProgress packed={packedCount} total={itemCount} />}>
      <PageTitle title={t('trips.packing.title')} subtitle={trip.destination} />
      {groups.map(({name, items}) => (
        <Section key={name} title={t(`trips.packing.groups.${name}`)}>
          {items.map(item => (
            <PackingRow key={item.key} item={item} onChange={change} />
          ))}
        </Section>
      ))}
      <NewPackingItem
        onAdd={name => change({ownItems: {[timeOrderedId()]: name}})}
      />
    </Screen>
  );
}
