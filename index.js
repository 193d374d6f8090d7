import 'intl-pluralrules';
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {apiUrl, name} from './app.json';
import {releaseApiUrl} from './platform/api-url';
import {createPhoneAdapters} from './platform/phone-adapters';

const adapters = createPhoneAdapters(releaseApiUrl(apiUrl));

function Leadline() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(name, () => Leadline);
