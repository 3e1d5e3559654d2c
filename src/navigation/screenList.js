import { useEffect, useState } from 'react';

import { ScreenPlaceholder } from './ScreenFrame.js';

/**
 * One entry of a screen list. Its URL pattern is `ROUTE_PATHS[name]`.
 * @typedef {object} ScreenEntry
 * @property {string} name A value of `ROUTES`.
 * @property {string} title The navigation label and the document title.
 * @property {import('react').ComponentType} component
 * @property {string} [icon] Makes the screen a tab and a sidebar entry, in list order.
 * @property {string} [section] The sidebar heading above the entry.
 * @property {boolean} [isUnderMore] On phones it is listed on More instead of in the tab bar.
 * @property {boolean} [isPhoneOnly] It has no sidebar entry.
 * @property {boolean} [isPanel] On wide windows it opens as a side panel over the current page.
 */

/**
 * Returns a component that loads the export `exportName` of a module when first rendered. Unlike
 * React.lazy, it does not keep the placeholder for at least 300 ms or remember a failed load.
 */
export function createLazyScreen(importModule, exportName) {
  let loadedModule = null;

  return function LazyScreen(props) {
    const [result, setResult] = useState({ module: loadedModule });
    useEffect(() => {
      if (!result.module) {
        importModule().then(
          (module) => {
            loadedModule = module;
            setResult({ module });
          },
          (error) => setResult({ error }),
        );
      }
    }, [result.module]);

    if (result.error) {
      throw result.error;
    }
    const Screen = result.module?.[exportName];
    return Screen ? <Screen {...props} /> : <ScreenPlaceholder />;
  };
}

/** @param {ScreenEntry} screen */
export function isTabScreen(screen) {
  return Boolean(screen.icon);
}
