// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { registerHeadlessFetch } from './src/native/backgroundService';
import { createNativeServices } from './src/native/nativeServices';
import { createRuntime } from './src/sync/runtime';

// The OS also runs this file with no screen, so the runtime lives outside React.
const runtime = createRuntime(createNativeServices());

registerHeadlessFetch(() => runtime.synchronize());
void runtime.start();

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
