import { act, fireEvent, screen } from '@testing-library/react-native';

import { expireSession, pressButton, signInAs } from '../../../../test/actions.js';
import { buildItem } from '../../../../test/factories/templates.js';
import { buildStartedFields, renderVisit } from '../../../../test/renderVisit.js';

async function answerYes(itemIndexes) {
  for (const index of itemIndexes) {
    const options = await screen.findAllByRole('radio', { name: 'Yes' });
    await act(async () => fireEvent.press(options[index]));
  }
}

test('answers given before the session expired are submitted with the later ones', async () => {
  jest.useFakeTimers();
  const items = ['a', 'b', 'c', 'd'].map((id) => buildItem({ id, type: 'bool', required: true }));
  const { server, user } = await renderVisit({
    items,
    visit: buildStartedFields(),
    path: '/visits/:id/checklist',
  });
  await answerYes([0, 1]);

  await expireSession(server);
  await signInAs(user);
  await answerYes([2, 3]);
  await pressButton('Submit');

  expect(server.db.submissions.list()).toMatchObject([
    { answers: items.map(({ id }) => ({ itemId: id, value: true })) },
  ]);
});
