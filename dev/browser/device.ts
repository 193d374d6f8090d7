import type {
  NotificationPermission,
  Reminder,
  Unsubscribe,
} from '../../services/ports';
import {AIRPLANE_COOKIE} from '../addresses';
import type {PassStoreMode} from '../local-pass-store';

export const CAMERA_STATES = ['allowed', 'denied', 'missing'] as const;

/** What a phone's system would hold. The adapters obey it; the side panel and tests change it. */
export interface DeviceState {
  airplaneMode: boolean;
  diskFull: boolean;
  camera: (typeof CAMERA_STATES)[number];
  notifications: NotificationPermission;
  passStore: PassStoreMode;
  reminders: readonly Reminder[];
  /** The names of the files that last went to the share sheet. */
  lastShared: readonly string[];
}

const STORAGE_KEY = 'device';
const NEW_DEVICE: DeviceState = {
  airplaneMode: false,
  diskFull: false,
  camera: 'allowed',
  notifications: 'unasked',
  passStore: 'succeed',
  reminders: [],
  lastShared: [],
};

const listeners = new Set<() => void>();
let state = NEW_DEVICE;

function load(): void {
  state = {
    ...NEW_DEVICE,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
  document.cookie = `${AIRPLANE_COOKIE}; path=/${state.airplaneMode ? '' : '; max-age=0'}`;
  listeners.forEach(listener => listener());
}

load();
// The side panel and the framed app are two documents.
window.addEventListener('storage', load);

export const device = {
  read: (): DeviceState => state,

  change(changes: Partial<DeviceState>): void {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({...state, ...changes}));
    load();
  },

  subscribe(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export function requireDiskSpace(): void {
  if (state.diskFull) {
    throw new Error('database or disk is full');
  }
}
