import type {Network} from '../../../services/ports';
import {device} from '../device';

export const network: Network = {
  watch(listener) {
    let reported: boolean | null = null;
    function report(): void {
      const isOnline = navigator.onLine && !device.read().airplaneMode;
      if (isOnline !== reported) {
        reported = isOnline;
        listener(isOnline);
      }
    }

    report();
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    const unsubscribe = device.subscribe(report);
    return () => {
      window.removeEventListener('online', report);
      window.removeEventListener('offline', report);
      unsubscribe();
    };
  },
};
