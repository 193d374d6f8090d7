import type {Adapters, SqlDriver} from '../../services/ports';
import {device} from './device';

/** What tests, benchmarks and the browser's console can reach as `window.leadline`. */
interface DevControls {
  device: typeof device;
  adapters: Adapters;
  openDatabases: ReadonlyMap<string, SqlDriver>;
}

declare global {
  interface Window {
    leadline: DevControls;
  }
}

export function exposeControls(controls: Omit<DevControls, 'device'>): void {
  window.leadline = {...controls, device};
}
