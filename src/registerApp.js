import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from './App.js';

/**
 * Registers the root component of the phone apps.
 *
 * @param {import('./adapters/contract.js').Adapters} adapters
 * @param {import('react').ReactNode} [overlay] Rendered above the app.
 */
export function registerApp(adapters, overlay) {
  function Root() {
    return (
      <>
        <App adapters={adapters} />
        {overlay}
      </>
    );
  }
  AppRegistry.registerComponent(appName, () => Root);
}
