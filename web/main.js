import { registerSW } from 'virtual:pwa-register';
import { createAppUpdates } from '../src/adapters/web/appUpdates.js';
import { createWebAdapters } from '../src/adapters/web/index.js';
import { startWebApp } from './startWebApp.js';

startWebApp(createWebAdapters({ appUpdates: createAppUpdates(registerSW) }));
