import { fileURLToPath } from 'node:url';

import { defineConfig, mergeConfig } from 'vite';

import { createBaseConfig } from '../../vite.config.mjs';

const screenshotEntryPlugin = {
  name: 'screenshot-entry',
  transformIndexHtml: {
    order: 'pre',
    handler: (html) => html.replace('./main.js', '../scripts/screenshots/web.js'),
  },
};

export default defineConfig((environment) =>
  mergeConfig(createBaseConfig(environment), {
    root: fileURLToPath(new URL('../../web', import.meta.url)),
    plugins: [screenshotEntryPlugin],
    logLevel: 'error',
    build: { reportCompressedSize: false },
  }),
);
