import { emulateFontScale } from './emulateFontScale.js';
import { applyStandIns } from '../../dev/standIns/index.js';
import { createWebAdapters } from '../../src/adapters/web/index.js';
import { startWebApp } from '../../web/startWebApp.js';

/** Deletes cached queries, drafts and queued operations, so that no scene inherits another's. */
async function clearUserStorage(storage) {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter((key) => key.startsWith('user/')));
}

/** Returns a map that sets `window.isMapSettled`, for which capture.js waits, on load or error. */
function reportMapLoad(PlatformMap) {
  const createListener = (callback) => () => {
    window.isMapSettled = true;
    callback();
  };
  return function ReportingMap({ onLoad, onError, ...props }) {
    return (
      <PlatformMap {...props} onLoad={createListener(onLoad)} onError={createListener(onError)} />
    );
  };
}

// capture.js defines `sceneSettings` before the page loads.
async function startScene({ fontScale = 1, position = 'atSite' } = {}) {
  const { adapters, positionChoice } = applyStandIns(createWebAdapters());
  await clearUserStorage(adapters.storage);
  await positionChoice.setValue(position);
  if (fontScale !== 1) {
    emulateFontScale(fontScale);
  }
  startWebApp({ ...adapters, Map: reportMapLoad(adapters.Map) });
}

startScene(window.sceneSettings);
