const { expect, expectAccessible, PHOTO_PATH, test } = require('./support/index.js');
const { getButton } = require('./support/locators.js');

const ITEMS = [
  { label: 'Fridge', type: 'number' },
  { label: 'Shelf', type: 'photo', required: true },
];

async function addPhoto(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photo: Shelf').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByText('2 of 2 answered')).toBeVisible();
}

function deleteStoredPhotos(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('daymark-photos').onsuccess = ({ target: { result: database } }) => {
          const transaction = database.transaction('photos', 'readwrite');
          transaction.objectStore('photos').clear();
          transaction.oncomplete = () => resolve();
        };
      }),
  );
}

test('a checklist whose photo is lost is reopened and submitted with its other answers', async ({
  factory,
  employee,
  admin,
  openPage,
}) => {
  const template = await factory.createTemplate({ items: ITEMS });
  const visit = await factory.createVisit({ assignee: employee, template });
  await factory.startVisit(employee, visit);
  const page = await openPage(employee, { url: `/visits/${visit.id}/checklist` });
  await page.getByRole('textbox', { name: 'Fridge', exact: true }).fill('12,5');
  await addPhoto(page);
  await deleteStoredPhotos(page);
  await getButton(page, 'Submit').click();

  await getButton(page, 'Review').first().click();
  await expect(page.getByText(/A photo is no longer on this device/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Edit checklist/ }).click();
  await addPhoto(page);
  await getButton(page, 'Submit').click();

  await expect(page.getByText('Your supervisor can see it now.')).toBeVisible();
  expect((await admin.api.get(`/visits/${visit.id}`)).submission.answers).toMatchObject([
    { value: 12.5 },
    { photoKeys: [expect.any(String)] },
  ]);
});
