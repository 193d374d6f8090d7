import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount, useAppSelector} from '../../store/hooks';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {useFormat} from '../generic/hooks/use-format';
import {IconTile} from '../generic/IconTile';
import {Column, Row} from '../generic/Layout';
import {ListRow} from '../generic/ListRow';
import {PageTitle} from '../generic/PageTitle';
import {Screen} from '../generic/Screen';
import {Section} from '../generic/Section';
import {Text} from '../generic/Text';
import {RefusedRow} from './RefusedRow';
import {describeWaiting} from './unsynced';
import {useSyncSummary} from './use-sync-summary';

export function SyncStatusScreen(): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {sync} = useAccount();
  const {isOnline, isSyncing, lastSyncedAt} = useAppSelector(
    state => state.sync,
  );
  const {icon, tone, headline, queue, isStorageFull} = useSyncSummary();
  const waiting = queue ? describeWaiting(t, queue) : [];
  return (
    <Screen>
      <PageTitle title={t('more.sync.title')} />
      <Row gap="lg">
        <IconTile icon={icon} tone={tone} size={64} />
        <Column fill>
          <Text variant="heading" accessibilityLiveRegion="polite">
            {headline}
          </Text>
          <Text variant="secondary" color="quiet">
            {lastSyncedAt === null
              ? t('more.sync.never')
              : t('more.sync.last', {time: format.instant(lastSyncedAt)})}
          </Text>
        </Column>
      </Row>
      <Text color="quiet">{t('more.sync.explanation')}</Text>
      <Button
        icon={RefreshCw}
        label={t('more.sync.now')}
        busy={isSyncing}
        disabled={!isOnline}
        onPress={() => sync.syncNow()}
      />
      {queue && queue.refusedCount > 0 && (
        <Section
          title={t('more.sync.refusedCount', {count: queue.refusedCount})}>
          {queue.refused.map(record => (
            <RefusedRow key={record.id} {...record} />
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section title={t('more.sync.onlyHere')}>
          {waiting.map(line => (
            <ListRow
              key={line}
              leading={<IconTile icon={CloudUpload} />}
              title={line}
            />
          ))}
        </Section>
      )}
      {isStorageFull && (
        <Banner tone="red" message={t('more.sync.photoStorageFull')} />
      )}
    </Screen>
  );
}
