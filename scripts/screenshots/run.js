const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { parseArgs } = require('node:util');

const { chromium } = require('@playwright/test');

const { ACCOUNT_SCENES } = require('./accountScenes.js');
const { ADMIN_SCENES } = require('./adminScenes.js');
const { captureScene, WIDTHS } = require('./capture.js');
const { EMPLOYEE_SCENES } = require('./employeeScenes.js');
const { startOrganization } = require('./organization.js');
const { README_WIDTHS, saveReadmeImages } = require('./readme.js');
const { STATES } = require('./states.js');
const { getLaunchOptions } = require('../../e2e/support/browser.js');
const { ROOT_DIRECTORY } = require('../../e2e/support/webBuild.js');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/screenshots');
const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/screenshots-app');

const SCENES = [...ACCOUNT_SCENES, ...ADMIN_SCENES, ...EMPLOYEE_SCENES];

const OPTIONS = {
  scene: { type: 'string', default: '' },
  state: { type: 'string', default: Object.keys(STATES).join() },
  width: { type: 'string', default: WIDTHS.join() },
  readme: { type: 'boolean', default: false },
  development: { type: 'boolean', default: false },
};

function buildApp(mode) {
  const configPath = path.join(__dirname, 'vite.config.mjs');
  const options = ['--config', configPath, '--mode', mode, '--outDir', WEB_DIRECTORY];
  execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin/vite'), ['build', ...options], {
    env: { ...process.env, NODE_ENV: mode },
    stdio: 'inherit',
  });
}

function listCaptures(options) {
  const scenePattern = new RegExp(options.scene);
  const stateNames = options.state.split(',');
  const widths = options.width.split(',').map(Number);
  return SCENES.filter((scene) => scenePattern.test(scene.name))
    .flatMap((scene) =>
      (scene.states ?? ['default']).map((stateName) => ({
        scene,
        stateName,
        widths: (scene.widths ?? WIDTHS).filter((width) => widths.includes(width)),
      })),
    )
    .filter((capture) => stateNames.includes(capture.stateName) && capture.widths.length > 0);
}

function listReadmeCaptures() {
  return SCENES.filter(({ name }) => name in README_WIDTHS).map((scene) => ({
    scene,
    stateName: 'default',
    widths: [README_WIDTHS[scene.name]],
  }));
}

/** Resolves to the capture's problems: violations, console errors and failed steps. */
async function runCapture(capture, organization, errors) {
  const { scene, stateName } = capture;
  const violations = await captureScene({
    ...capture,
    context: await organization.getContext(scene.role),
    url:
      typeof scene.url === 'string' ? scene.url : await scene.url(await organization.getClients()),
    outputDirectory: OUTPUT_DIRECTORY,
  }).catch((error) => [error.message]);
  const consoleErrors = errors
    .splice(0)
    .filter((text) => !STATES[stateName].expectedError?.test(text));
  return [...violations, ...new Set(consoleErrors)];
}

async function runCaptures(browser, captures, isEmpty) {
  const errors = [];
  const port = Number(process.env.E2E_PORT ?? 0);
  const webDirectory = WEB_DIRECTORY;
  const organization = await startOrganization({ browser, port, webDirectory, isEmpty, errors });
  try {
    for (const capture of captures) {
      const problems = await runCapture(capture, organization, errors);
      console.log(`${problems.length ? '✗' : '✓'} ${capture.scene.name}.${capture.stateName}`);
      for (const problem of problems) {
        console.log(`    ${problem}`);
        process.exitCode = 1;
      }
    }
  } finally {
    await organization.stop();
  }
}

async function takeScreenshots(options) {
  const captures = options.readme ? listReadmeCaptures() : listCaptures(options);
  if (captures.length === 0) {
    throw new Error('No scene matches --scene, --state and --width.');
  }
  if (!process.env.E2E_SKIP_BUILD) {
    buildApp(options.development ? 'development' : 'production');
  }
  const { args, ...launchOptions } = getLaunchOptions();
  // Without a GPU, Chromium composites much faster in software than on its emulated GPU.
  const browser = await chromium.launch({
    ...launchOptions,
    args: [...args, '--disable-gpu-compositing'],
  });
  try {
    for (const isEmpty of [false, true]) {
      const group = captures.filter(
        ({ stateName }) => Boolean(STATES[stateName].isEmptyOrganization) === isEmpty,
      );
      if (group.length > 0) {
        await runCaptures(browser, group, isEmpty);
      }
    }
    if (options.readme && !process.exitCode) {
      await saveReadmeImages(browser, OUTPUT_DIRECTORY);
    }
  } finally {
    await browser.close();
  }
  console.log(`Saved to ${path.relative(process.cwd(), OUTPUT_DIRECTORY)}`);
}

takeScreenshots(parseArgs({ options: OPTIONS }).values).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
