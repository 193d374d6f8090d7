import {NativeModules, Platform} from 'react-native';

/** Stands in for a library's native half. It must run before the library is first used. */
export function installNative<Module>(name: string, module: Module): Module {
  NativeModules[name] = {addListener() {}, removeListeners() {}, ...module};
  return NativeModules[name];
}

/** Tests run as iOS unless they call this. */
export function runAsAndroid(apiLevel = 36) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});
