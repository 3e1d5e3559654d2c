import { getConfiguredApiBaseUrl } from './src/adapters/native/config.js';
import { createNativeAdapters } from './src/adapters/native/index.js';
import { registerApp } from './src/registerApp.js';

registerApp(createNativeAdapters({ apiBaseUrl: getConfiguredApiBaseUrl() }));
