import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DiveSummary} from '../../../services/logbook/logbook-service';
import {joinFacts} from '../../../translation/formatter';
import {useAppNavigation} from '../../routes';
import {CheckMark} from '../CheckMark';
import {useFormat} from '../hooks/use-format';
import {Column} from '../Layout';
import {ListRow, type ListRowProps} from '../ListRow';
import {Text} from '../Text';
import {DiveTile} from './DiveTile';
import {SyncBadge} from './SyncBadge';

interface Props extends Pick<
  ListRowProps,
  'onPress' | 'onLongPress' | 'choice'
> {
  dive: DiveSummary;
  /** For rows that stand under no day heading. */
  showsDate?: boolean;
}

/** Opens the dive, unless given something else to do. */
export function DiveRow({
  dive,
  showsDate,
  onPress,
  ...row
}: Props): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <ListRow
      {...row}
      title={dive.site ?? t('dive.noSite')}
      subtitle={joinFacts(
        showsDate && format.date(dive.date),
        dive.entryTime,
        dive.buddy && t('dive.withBuddy', {buddy: dive.buddy}),
      )}
      onPress={
        onPress ?? (() => navigation.navigate('LoggedDive', {diveId: dive.id}))
      }
      leading={
        <>
          {row.choice && <CheckMark checked={row.choice.checked} />}
          <DiveTile dive={dive} />
        </>
      }
      trailing={
        <Column>
          <Text variant="heading" weight="bold" align="right">
            {format.quantity('depth', dive.maxDepthM)}
          </Text>
          <Text variant="secondary" color="quiet" align="right">
            {format.quantity('duration', dive.bottomTimeMin)}
          </Text>
        </Column>
      }>
      {dive.syncState !== 'synced' && <SyncBadge state={dive.syncState} />}
    </ListRow>
  );
}
