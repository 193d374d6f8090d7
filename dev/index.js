import 'intl-pluralrules';
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from '../App';
import {name} from '../app.json';
import {createPhoneAdapters} from '../platform/phone-adapters';
import {createLocalPassStore} from './local-pass-store';

/** Served by `npm run dev`. Android reaches it after `adb reverse tcp:5173 tcp:5173`. */
const DEV_API_URL = 'http://localhost:5173/api';

const adapters = {
  ...createPhoneAdapters(DEV_API_URL),
  passStore: createLocalPassStore(),
};

function DebugLeadline() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(name, () => DebugLeadline);
