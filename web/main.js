import { registerSW } from 'virtual:pwa-register';

import { startWebApp } from './startWebApp.js';
import { createAppUpdates } from '../src/adapters/web/appUpdates.js';
import { createWebAdapters } from '../src/adapters/web/index.js';

startWebApp(createWebAdapters({ appUpdates: createAppUpdates(registerSW) }));
