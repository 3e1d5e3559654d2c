import { createWebAdapters } from '../src/adapters/web/index.js';
import { startWebApp } from '../web/startWebApp.js';
import { applyStandIns } from './standIns/index.js';

const { adapters, overlay } = applyStandIns(createWebAdapters());
startWebApp(adapters, overlay);
