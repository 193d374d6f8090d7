import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type DiveFilter,
  readCareer,
  readTotals,
} from '../../services/logbook/logbook-service';
import {joinFacts} from '../../translation/formatter';
import {useFormat} from '../generic/hooks/use-format';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {Text} from '../generic/Text';

interface Props {
  group?: DiveFilter;
  search: string;
}

/** For the whole logbook, the dives before it count too. */
export function TotalsLine({group, search}: Props): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const totals = useLiveQuery({
    key: ['totals', group, search],
    topics: ['dive', 'profile'],
    read: data =>
      group || search ? readTotals(data, {...group, search}) : readCareer(data),
    keepPrevious: true,
  });
  if (!totals?.bottomTimeMin) {
    return null;
  }
  return (
    <Text variant="secondary" color="quiet" accessibilityLiveRegion="polite">
      {joinFacts(
        t('dive.count', {count: totals.diveCount}),
        format.totalTime(totals.bottomTimeMin),
      )}
    </Text>
  );
}
