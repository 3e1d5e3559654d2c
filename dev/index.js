import { createNativeAdapters } from '../src/adapters/native/index.js';
import { registerApp } from '../src/registerApp.js';
import { applyStandIns } from './standIns/index.js';

// Android reaches this address after `adb reverse tcp:8000 tcp:8000`.
const API_BASE_URL = 'http://localhost:8000/api';

const { adapters, overlay } = applyStandIns(createNativeAdapters({ apiBaseUrl: API_BASE_URL }));
registerApp(adapters, overlay);
