import { act, render } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { createEnvironment } from './environment.js';
import { App } from '../src/App.js';

export const PHONE_WIDTH = 390;
export const DESKTOP_WIDTH = 1440;

/**
 * Renders the whole app on in-memory adapters. It takes the options of `createEnvironment`, and:
 *
 * @param {object} [options]
 * @param {string} [options.url] The path to open, such as `/tasks`.
 * @param {number} [options.width] The window's width.
 * @param {(environment: object) => void} [options.arrange] Runs before the first render.
 */
export async function renderApp({ url, width = PHONE_WIDTH, arrange, ...options } = {}) {
  const environment = await createEnvironment(options);
  const { adapters, server } = environment;
  const size = { width, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  await arrange?.(environment);

  async function mountApp(path) {
    Linking.getInitialURL.mockResolvedValue(path ? `daymark:/${path}` : null);
    const mountedView = render(<App adapters={adapters} />);
    // Lets the session and the user's stored state load.
    await act(async () => {});
    return mountedView;
  }

  let view = await mountApp(url);
  return {
    ...environment,
    setOnline: (isOnline) => act(async () => adapters.network.setOnline(isOnline)),
    pushEvent: (eventName, data) => act(async () => server.pushEvent(eventName, data)),

    /** Starts the app again with only what the device had stored. */
    async restart(path = url) {
      view.unmount();
      view = await mountApp(path);
    },
  };
}
