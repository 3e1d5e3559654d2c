const path = require('node:path');

const { STATES } = require('./states.js');
const { listViolations } = require('../../e2e/support/browser.js');

const HEIGHTS = { 320: 640, 390: 844, 820: 1180, 1440: 900 };
// The widths at which tables, and then the sidebar, appear.
const LAYOUT_BREAKPOINTS = [700, 900];
const PLACEHOLDER_SELECTOR = '[role=progressbar][aria-label^=Loading]:visible';
const TRANSITION_MS = 400;
const MAP_RENDER_MS = 1500;

/**
 * @typedef {object} Scene
 * @property {string} name
 * @property {'admin'|'employee'|null} role Null captures a signed-out page.
 * @property {string|function(object): Promise<string>} url A function receives `admin` and
 *   `employee`, which are API clients, and the `server`.
 * @property {string[]} [states] Keys of `STATES`; `default` when omitted.
 * @property {Array<function(import('@playwright/test').Page): Promise>} [steps]
 * @property {number[]} [widths] Limits the scene to these widths.
 * @property {string} [position] A key of `SIMULATED_POSITIONS` in `dev/standIns/simulatedLocation.js`.
 */

const setWidth = (page, width) => page.setViewportSize({ width, height: HEIGHTS[width] });

const getLayoutIndex = (width, { fontScale = 1 }) =>
  LAYOUT_BREAKPOINTS.filter((breakpoint) => width >= breakpoint * fontScale).length;

async function hasMap(page, state) {
  const maps = page.getByTestId('map-frame').filter({ visible: true });
  return !state.lacksData && (await maps.count()) > 0;
}

async function waitForData(page, state) {
  await page.waitForTimeout(TRANSITION_MS);
  if (!state.isPending) {
    await page.locator(PLACEHOLDER_SELECTOR).first().waitFor({ state: 'hidden' });
  }
}

async function waitForRender(page, state) {
  await waitForData(page, state);
  if (await hasMap(page, state)) {
    await page.waitForFunction(() => window.isMapSettled);
    await page.waitForTimeout(MAP_RENDER_MS);
  }
}

async function openScene(page, url, scene, state) {
  await page.context().setOffline(false);
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
  for (const step of scene.steps ?? []) {
    await waitForData(page, state);
    await step(page);
  }
  if (state.finish) {
    await waitForRender(page, state);
    await state.finish(page);
  }
  // Otherwise the control under the last click shows its hover colour.
  await page.mouse.move(0, 0);
}

/** Saves one picture for each width, and resolves to the accessibility violations. */
async function captureScene({ context, url, scene, stateName, widths, outputDirectory }) {
  const state = STATES[stateName];
  const violations = new Set();
  const page = await context.newPage();
  try {
    await page.addInitScript((sceneSettings) => Object.assign(window, { sceneSettings }), {
      fontScale: state.fontScale,
      position: scene.position,
    });
    await state.prepare?.(page);
    let previousLayout = null;
    for (const width of widths) {
      const layout = getLayoutIndex(width, state);
      const isNewLayout = layout !== previousLayout;
      await setWidth(page, width);
      // Another layout mounts components that lack the steps' effects, and a map keeps its zoom.
      const isStale = isNewLayout && (scene.steps || (await hasMap(page, state)));
      if (previousLayout === null || state.isTransient || isStale) {
        await openScene(page, url, scene, state);
      }
      await waitForRender(page, state);
      const fileName = `${scene.name}.${stateName}.${width}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName) });
      if (isNewLayout && !state.skipsAudit) {
        (await listViolations(page)).forEach((violation) => violations.add(violation));
      }
      previousLayout = layout;
    }
  } finally {
    // Removing a route releases its held writes, which must not reach the server.
    await context.setOffline(true);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.close();
  }
  return [...violations];
}

module.exports = { captureScene, WIDTHS: Object.keys(HEIGHTS).map(Number) };
