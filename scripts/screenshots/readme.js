const { copyFile, mkdir, readFile } = require('node:fs/promises');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../e2e/support/webBuild.js');

const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/images');
const PHONE_SCENES = [
  'employee-today',
  'employee-visit-verified',
  'employee-checklist-started',
  'employee-team-map',
];
const DESKTOP_SCENES = { 'overview.png': 'admin-overview', 'agenda.png': 'admin-agenda' };

/** The width of each scene that the README shows, by scene name. */
const README_WIDTHS = Object.fromEntries([
  ...PHONE_SCENES.map((name) => [name, 390]),
  ...Object.values(DESKTOP_SCENES).map((name) => [name, 1440]),
]);

async function saveSideBySide(browser, picturePaths, outputPath) {
  const pictures = await Promise.all(picturePaths.map((file) => readFile(file, 'base64')));
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      main { display: flex; gap: 24px; width: max-content; padding: 24px; background: #dde1e8 }
      img { border-radius: 24px }
    </style>
    <main>${pictures.map((data) => `<img src="data:image/png;base64,${data}">`).join('')}</main>`);
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}

/** Writes the README's pictures from the captures in `captureDirectory`. */
async function saveReadmeImages(browser, captureDirectory) {
  const getCapturePath = (name) =>
    path.join(captureDirectory, `${name}.default.${README_WIDTHS[name]}.png`);
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  for (const [fileName, sceneName] of Object.entries(DESKTOP_SCENES)) {
    await copyFile(getCapturePath(sceneName), path.join(IMAGE_DIRECTORY, fileName));
  }
  const phonePath = path.join(IMAGE_DIRECTORY, 'phone.png');
  await saveSideBySide(browser, PHONE_SCENES.map(getCapturePath), phonePath);
}

module.exports = { README_WIDTHS, saveReadmeImages };
