// Hermes lacks Intl.PluralRules, which i18next needs from its first use.
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {App} from './App';
import {name as appName} from './app.json';
import {createAppRuntime} from './runtime';
import {createNativeServices} from './services/native/createNativeServices';

// The UI and the headless task share this runtime, and so one tracker.
const services = createNativeServices();
const runtime = createAppRuntime(services);

function Root() {
  return <App runtime={runtime} initialMetrics={initialWindowMetrics} />;
}

AppRegistry.registerComponent(appName, () => Root);
services.locationSource.registerHeadlessTask(() => runtime.initializeApp());
