import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {firstNumbered, type Review} from '../../models/import/review';
import {PROFILE_ID} from '../../models/profile';
import {suggestPriorDives} from '../../services/import-service';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {useSave} from '../generic/hooks/use-save';
import {Column, Panel} from '../generic/Layout';
import {Text} from '../generic/Text';

/** Offers to count the dives before the file's first, so that the diver keeps their numbers. */
export function PriorDivesOffer({
  review,
}: {
  review: Review;
}): ReactElement | null {
  const {t} = useTranslation();
  const save = useSave();
  const [isTaken, setTaken] = useState(false);
  const first = firstNumbered(review);
  const count = useLiveQuery({
    key: ['priorDives', first],
    topics: ['dive', 'profile'],
    read: async data => first && suggestPriorDives(data, first),
  });

  if (isTaken) {
    return <Banner tone="green" message={t('transfer.summary.priorSaved')} />;
  }
  if (!first || typeof count !== 'number') {
    return null;
  }
  return (
    <Panel gap="md">
      <Column>
        <Text variant="heading">{t('transfer.summary.priorTitle')}</Text>
        <Text variant="secondary" color="quiet">
          {t('transfer.summary.priorBody', {number: first.number})}
        </Text>
      </Column>
      <Button
        label={t('transfer.summary.priorAction', {count})}
        onPress={() =>
          save([
            {type: 'profile', id: PROFILE_ID, update: {priorDiveCount: count}},
          ]).then(setTaken)
        }
      />
    </Panel>
  );
}
