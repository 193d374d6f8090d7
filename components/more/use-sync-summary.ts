import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {isPhotoStorageFull} from '../../services/photos/upload-queue';
import {
  type QueueStatus,
  readQueueStatus,
} from '../../services/sync/queue-status';
import type {RootState} from '../../store';
import {useAppSelector} from '../../store/hooks';
import type {Tone} from '../../stylesheets/themes';
import {useLiveQuery} from '../generic/hooks/use-live-query';
import type {Glyph} from '../generic/Icon';

interface Look {
  icon: Glyph;
  tone: Tone;
}

const STATES = {
  syncing: {icon: RefreshCw, tone: 'info'},
  refused: {icon: CloudAlert, tone: 'red'},
  offline: {icon: CloudOff, tone: 'neutral'},
  failed: {icon: CloudAlert, tone: 'amber'},
  waiting: {icon: CloudUpload, tone: 'info'},
  synced: {icon: CloudCheck, tone: 'green'},
} satisfies Record<string, Look>;

function getSyncState(
  sync: RootState['sync'],
  queue: QueueStatus | undefined,
  isStorageFull: boolean,
): keyof typeof STATES {
  if (sync.isSyncing || !queue) {
    return 'syncing';
  }
  if (queue.refusedCount > 0 || isStorageFull) {
    return 'refused';
  }
  if (!sync.isOnline) {
    return 'offline';
  }
  if (sync.failed) {
    return 'failed';
  }
  return queue.pendingCount + queue.unsentPhotoCount > 0 ? 'waiting' : 'synced';
}

export function useSyncSummary(): Look & {
  headline: string;
  queue: QueueStatus | undefined;
  isStorageFull: boolean;
} {
  const {t} = useTranslation();
  const sync = useAppSelector(root => root.sync);
  const queue = useLiveQuery({
    key: ['queueStatus'],
    topics: ['outbox', 'photoFile'],
    read: readQueueStatus,
  });
  const isStorageFull =
    useLiveQuery({
      key: ['photoStorageFull'],
      topics: ['photo', 'photoFile'],
      read: ({db}) => isPhotoStorageFull(db),
    }) ?? false;
  const state = getSyncState(sync, queue, isStorageFull);
  return {
    ...STATES[state],
    headline: t(`more.sync.states.${state}`),
    queue,
    isStorageFull,
  };
}
