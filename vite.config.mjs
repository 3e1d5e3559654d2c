import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig, mergeConfig, transformWithOxc } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

// React Native libraries ship their browser implementations as `.web.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

/** Vite parses JSX only in `.jsx` files; this project, like Metro, uses `.js`. */
function createJsxPlugin() {
  return {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.js$/, exclude: [/node_modules/, /^\0/] } },
      handler: (code, id) =>
        transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
    },
  };
}

/** Makes the web app installable, and lets it load without a connection. */
function createPwaPlugin() {
  return VitePWA({
    registerType: 'prompt',
    injectRegister: false,
    manifest: {
      id: '/',
      name: 'Daymark',
      short_name: 'Daymark',
      description: 'Visits, checklists and team location for field staff.',
      theme_color: '#F4F5F7',
      background_color: '#F4F5F7',
      icons: [
        { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
        { src: 'icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
      ],
    },
    workbox: {
      globPatterns: ['**/*.{html,js,css,svg,ttf,woff2}'],
      // A larger file would be left out, and the app would then not load offline.
      maximumFileSizeToCacheInBytes: 5 * 1024 * 1024,
      navigateFallbackDenylist: [/^\/api\//],
      // Serves the first page load too, so that its lazily loaded screens work offline.
      clientsClaim: true,
    },
  });
}

/** Returns the settings that any browser entry needs to run the React Native sources. */
export function createBaseConfig({ mode }) {
  return {
    plugins: [createJsxPlugin(), react()],
    define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: { moduleTypes: MODULE_TYPES, resolve: { extensions: EXTENSIONS } },
    },
    build: { emptyOutDir: true, rolldownOptions: { moduleTypes: MODULE_TYPES } },
  };
}

export default defineConfig((environment) =>
  mergeConfig(createBaseConfig(environment), {
    root: resolvePath('web'),
    plugins: [createPwaPlugin()],
    build: {
      outDir: resolvePath('dist'),
      // Otherwise the UI kit's index puts components that only lazy screens use in the first chunk.
      rolldownOptions: {
        treeshake: { moduleSideEffects: [{ test: /src\/components\/ui\//, sideEffects: false }] },
      },
    },
  }),
);
