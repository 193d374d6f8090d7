import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SuitAdvice} from '../../models/advice/suit';
import {readGroupedDives} from '../../services/advice-service';
import {PAGE_SIZE} from '../../services/logbook/logbook-service';
import {Disclosure} from '../generic/Disclosure';
import {DiveRow} from '../generic/dive/DiveRow';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {Column} from '../generic/Layout';
import {Text} from '../generic/Text';

function Rows({groupIds}: {groupIds: readonly string[]}): ReactElement {
  const dives = useLiveQuery({
    key: ['groupedDives', groupIds],
    topics: ['dive', 'profile', 'outbox'],
    read: data => readGroupedDives(data, groupIds),
  });
  return (
    <Column>
      {dives?.map(dive => (
        <DiveRow key={dive.id} dive={dive} showsDate />
      ))}
    </Column>
  );
}

interface Props {
  advice: SuitAdvice;
}

/** The evidence, when there is more than the one dive that the why line names. */
export function CitedDives({
  advice: {citedDiveIds, citedDiveCount},
}: Props): ReactElement | null {
  const {t} = useTranslation();
  return citedDiveCount > 1 ? (
    <Disclosure title={t('advice.citedDives', {count: citedDiveCount})}>
      {citedDiveCount > PAGE_SIZE && (
        <Text variant="secondary" color="quiet">
          {t('advice.newestShown')}
        </Text>
      )}
      <Rows groupIds={citedDiveIds} />
    </Disclosure>
  ) : null;
}
