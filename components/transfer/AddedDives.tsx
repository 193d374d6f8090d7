import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isPresent} from '../../models/collections';
import {acceptedDives, type Review} from '../../models/import/review';
import {joinFacts} from '../../translation/formatter';
import {DeepPanel} from '../generic/DeepPanel';
import {useFormat} from '../generic/hooks/use-format';
import {Icon} from '../generic/Icon';
import {Column} from '../generic/Layout';
import {Text} from '../generic/Text';

export function AddedDives({review}: {review: Review}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const dives = acceptedDives(review);
  const [first, ...later] = dives
    .map(dive => dive.date)
    .filter(isPresent)
    .sort();
  const minutes = dives.reduce(
    (sum, dive) => sum + (dive.bottomTimeMin ?? 0),
    0,
  );
  return (
    <DeepPanel>
      <Column gap="sm">
        <Icon glyph={CircleCheckBig} color="white" size={40} />
        <Column>
          <Text role="heading" aria-level={2} variant="title" color="white">
            {t('transfer.summary.title', {count: dives.length})}
          </Text>
          <Text color="mist">
            {joinFacts(
              first && format.dateRange(first, later.at(-1) ?? first),
              format.totalTime(minutes),
            )}
          </Text>
        </Column>
      </Column>
    </DeepPanel>
  );
}
