import {useMutation} from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {readDayDraft} from '../../services/logbook/day-service';
import {readQueueStatus} from '../../services/sync/queue-status';
import {useAccount, useAppDispatch} from '../../store/hooks';
import {signOut} from '../../store/session-slice';
import {Dialog} from '../generic/Dialog';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import {IconTile} from '../generic/IconTile';
import {ListRow} from '../generic/ListRow';
import {useToast} from '../generic/Toast';
import {describeUnsynced} from './unsynced';

interface Props {
  isSyncing: boolean;
  onCancel: () => void;
}

function SignOutDialog({isSyncing, onCancel}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const leave = useMutation({
    mutationFn: () => dispatch(signOut()).unwrap(),
    onError: () => toast({tone: 'red', message: t('more.signOut.failed')}),
  });
  const unsynced = useLiveQuery({
    key: ['unsynced'],
    topics: ['outbox', 'photoFile'],
    read: async data => [
      ...describeUnsynced(t, await readQueueStatus(data)),
      ...((await readDayDraft(data)) ? [t('more.signOut.draft')] : []),
    ],
  });
  const isChecking = isSyncing || !unsynced;
  const losses = isChecking ? [] : unsynced;
  const wouldLoseWork = losses.length > 0;
  const verdict = wouldLoseWork ? 'unsynced' : 'safe';
  return (
    <Dialog
      title={t(
        wouldLoseWork ? 'more.signOut.warningTitle' : 'more.signOut.title',
      )}
      body={[
        t(`more.signOut.${isChecking ? 'syncing' : verdict}`),
        ...losses.map(loss => `• ${loss}`),
      ].join('\n')}
      actions={[
        {
          kind: wouldLoseWork ? 'danger' : 'primary',
          label: t(
            wouldLoseWork ? 'more.signOut.anyway' : 'more.signOut.action',
          ),
          busy: isChecking || leave.isPending,
          onPress: leave.mutate,
        },
      ]}
      onCancel={onCancel}
    />
  );
}

/** Syncs first, then says what signing out would lose. */
export function SignOutRow(): ReactElement {
  const {t} = useTranslation();
  const {sync} = useAccount();
  const lastSync = useMutation({mutationFn: () => sync.syncNow()});
  return (
    <>
      <ListRow
        leading={<IconTile icon={LogOut} />}
        title={t('more.signOut.action')}
        onPress={() => lastSync.mutate()}
      />
      {!lastSync.isIdle && (
        <SignOutDialog
          isSyncing={lastSync.isPending}
          onCancel={lastSync.reset}
        />
      )}
    </>
  );
}
