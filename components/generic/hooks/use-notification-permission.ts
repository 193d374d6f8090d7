import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {NotificationPermission} from '../../../services/ports';
import {useAdapters} from '../../../store/hooks';

interface Access {
  /** Undefined until the phone has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt, unless the diver has already answered it. */
  ask: () => Promise<void>;
}

export function useNotificationPermission(): Access {
  const {notifier} = useAdapters();
  const {data: permission, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.permission(),
    staleTime: 0,
    throwOnError: false,
  });

  // The diver may be coming back from the phone's settings.
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => refetch());
    return () => listener.remove();
  }, [refetch]);

  async function ask(): Promise<void> {
    if (permission === 'unasked') {
      // A prompt that fails leaves it unasked, so it is offered again.
      await notifier.requestPermission().catch(() => {});
      await refetch();
    }
  }

  return {permission, ask};
}
