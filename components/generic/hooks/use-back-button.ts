import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Gives Android's back button to a step or mode that is not a screen of its own. */
export function useBackButton(
  onBack: () => void,
  isActive: boolean = true,
): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return undefined;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [isActive]);
}
