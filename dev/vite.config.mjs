import { fileURLToPath } from 'node:url';

import { defineConfig, mergeConfig, normalizePath } from 'vite';

import { createBaseConfig } from '../vite.config.mjs';

const resolvePath = (path) => normalizePath(fileURLToPath(new URL(path, import.meta.url)));

const ENTRY_PATH = resolvePath('offline/bootstrap.js');

const developmentEntryPlugin = {
  name: 'development-entry',
  transformIndexHtml: {
    order: 'pre',
    handler: (html) => html.replace('./main.js', `/@fs/${ENTRY_PATH.replace(/^\//, '')}`),
  },
};

export default defineConfig((environment) =>
  mergeConfig(createBaseConfig(environment), {
    root: resolvePath('../web'),
    plugins: [developmentEntryPlugin],
    clearScreen: false,
    logLevel: 'warn',
    optimizeDeps: { entries: [ENTRY_PATH] },
    server: {
      port: 5173,
      strictPort: true,
      headers: { 'Service-Worker-Allowed': '/' },
      // The Host header is passed on unchanged, because the API accepts only same-origin sockets.
      proxy: { '/api/': { target: 'http://127.0.0.1:8000', ws: true } },
    },
  }),
);
