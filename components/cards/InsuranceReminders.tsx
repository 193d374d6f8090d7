import {useEffect} from 'react';
import {keepRemindersCurrent} from '../../services/reminder-service';
import {useAccount, useAdapters} from '../../store/hooks';
import {useFormat} from '../generic/hooks/use-format';
import {useNotificationPermission} from '../generic/hooks/use-notification-permission';
import {useToday} from '../generic/hooks/use-today';

export function InsuranceReminders(): null {
  const data = useAccount();
  const {notifier} = useAdapters();
  const format = useFormat();
  const {permission} = useNotificationPermission();
  // Starting afresh each day keeps 09:00 right after a flight to another time zone.
  const today = useToday();
  useEffect(
    () =>
      permission &&
      keepRemindersCurrent({data, notifier, format, now: Date.now}),
    [data, notifier, format, permission, today],
  );
  return null;
}
