import {useSyncExternalStore} from 'react';
import {device, type DeviceState} from '../device';

export function useDevice(): DeviceState {
  return useSyncExternalStore(device.subscribe, device.read);
}
