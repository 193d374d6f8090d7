import type {TFunction} from 'i18next';
import type {RecordType} from '../../models/sync/record-types';
import type {QueueStatus} from '../../services/sync/queue-status';

/** "2 dives", "3 photos". A photo counts once, whether its record, its file or both are waiting. */
export function describeWaiting(
  t: TFunction,
  {pending, unsentPhotoCount}: QueueStatus,
): string[] {
  const counts = {
    ...pending,
    photo: Math.max(pending.photo ?? 0, unsentPhotoCount),
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([type, count]) =>
      t(`more.sync.counts.${type as RecordType}`, {count}),
    );
}

/** Everything that exists only on this phone. */
export function describeUnsynced(t: TFunction, queue: QueueStatus): string[] {
  const refused =
    queue.refusedCount > 0
      ? [t('more.sync.refusedCount', {count: queue.refusedCount})]
      : [];
  return [...describeWaiting(t, queue), ...refused];
}
