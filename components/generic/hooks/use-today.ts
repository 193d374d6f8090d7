import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {
  type CalendarDate,
  localDateAt,
  MINUTE_MS,
} from '../../../models/calendar';

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  const foreground = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** Today's date, which also moves on while a screen stays open overnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(watchClock, () => localDateAt(Date.now()));
}
