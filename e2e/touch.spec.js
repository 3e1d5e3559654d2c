const { expect, PHOTO_PATH, test } = require('./support/index.js');

async function openItem({ factory, employee, openPage }, item) {
  const template = await factory.createTemplate({ items: [item] });
  const visit = await factory.createVisit({ assignee: employee, template });
  await factory.startVisit(employee, visit);
  const url = `/visits/${visit.id}/checklist`;
  return openPage(employee, { url, hasTouch: true, isMobile: true });
}

/** Sends one gesture. Each frame lists the `[x, y]` of every touch, from the centre of `locator`. */
async function sendTouches(locator, frames) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  for (const [index, frame] of frames.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: frame.map(([dx, dy]) => ({ x: x + width / 2 + dx, y: y + height / 2 + dy })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a finger draws one stroke of a signature', async ({ factory, employee, openPage }) => {
  const item = { label: 'Manager', type: 'signature' };
  const page = await openItem({ factory, employee, openPage }, item);
  await page.getByRole('button', { name: 'Sign: Manager' }).tap();
  const pad = page.getByTestId('signature-pad');

  await sendTouches(pad, [[[-80, -40]], [[-60, 40]], [[0, -40]], [[60, 40]]]);

  await expect(pad.locator('path')).toHaveAttribute('d', /^M\d+ \d+(L\d+ \d+){3,}$/);
});

test('a pinch zooms the photo and not the page', async ({ factory, employee, openPage }) => {
  const page = await openItem({ factory, employee, openPage }, { label: 'Shelf', type: 'photo' });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo: Shelf' }).tap();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByRole('button', { name: 'View photo 1: Shelf' }).tap();
  const frames = [20, 50, 80, 110].map((offset) => [
    [-offset, 0],
    [offset, 0],
  ]);

  await sendTouches(page.locator('#zoom-viewport'), frames);

  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  expect(await page.evaluate(() => window.visualViewport.scale)).toBe(1);
});
