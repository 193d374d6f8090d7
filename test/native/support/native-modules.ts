import './native-fs';
import type {Adapters} from '../../../services/ports';
import {installNative} from './phone';

/** A module whose answers each test sets. */
function stubbed(name: string, ...methods: string[]) {
  return installNative<Record<string, jest.Mock>>(name, {
    getConstants: () => ({}),
    ...Object.fromEntries(methods.map(method => [method, jest.fn()])),
  });
}

export const native = {
  blobUtil: stubbed(
    'ReactNativeBlobUtil',
    'cancelRequest',
    'enableProgressReport',
    'enableUploadProgressReport',
    'fetchBlob',
    'fetchBlobForm',
  ),
  documents: stubbed('RNDocumentPicker', 'keepLocalCopy', 'pick'),
  haptics: stubbed('RNHapticFeedback', 'trigger'),
  images: stubbed('ImagePicker', 'launchCamera', 'launchImageLibrary'),
  keychain: stubbed(
    'RNKeychainManager',
    'getAllGenericPasswordServices',
    'getGenericPasswordForOptions',
    'resetGenericPasswordForOptions',
    'setGenericPasswordForOptions',
  ),
  localize: stubbed('RNLocalize', 'getLocales', 'usesMetricSystem'),
  netInfo: stubbed('RNCNetInfo', 'configure', 'getCurrentState'),
  notifee: stubbed(
    'NotifeeApiModule',
    'cancelAllNotifications',
    'cancelTriggerNotifications',
    'createTriggerNotification',
    'getNotificationSettings',
    'requestPermission',
  ),
  share: stubbed('RNShare', 'open'),
};

afterEach(() => {
  jest.resetAllMocks();
});

/** The adapters of a fresh start, over each library's real JavaScript. */
export function startApp({languages = ['en'], isMetric = true} = {}): Adapters {
  native.localize.usesMetricSystem.mockReturnValue(isMetric);
  native.localize.getLocales.mockReturnValue(
    languages.map(tag => ({languageTag: tag, languageCode: tag.slice(0, 2)})),
  );
  // Loaded only now, as most libraries look for their native half on import.
  const {createPhoneAdapters} = require('../../../platform/phone-adapters');
  return createPhoneAdapters('https://api.test');
}
