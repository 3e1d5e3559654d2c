import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig, mergeConfig, transformWithOxc } from 'vite';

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
    build: { outDir: resolvePath('dist') },
  }),
);
