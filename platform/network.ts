import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Network} from '../services/ports';

export function createNetwork(): Network {
  // Left on, this asks a Google server every minute on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    watch(listener) {
      let reported: boolean | null = null;
      let isWatching = true;
      const stopListening = NetInfo.addEventListener(({isConnected}) => {
        // While the state is unknown, a request is the way to find out.
        const isOnline = isConnected !== false;
        if (isWatching && isOnline !== reported) {
          reported = isOnline;
          listener(isOnline);
        }
      });
      // iOS tells a suspended app of no change.
      const foreground = AppState.addEventListener('change', state => {
        if (state === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        // NetInfo delivers its first answer even after the listener is removed.
        isWatching = false;
        stopListening();
        foreground.remove();
      };
    },
  };
}
