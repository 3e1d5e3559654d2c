import { act, render, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ActionMenu, Button, OverlayProvider, Sheet, showToast, useConfirm } from './index.js';
import { pressButton } from '../../../test/actions.js';

const ERROR_MESSAGE = 'That wasn’t saved.';
// The modal of the pressed control. Only iOS has to remove it before the action runs.
const OWN_MODAL_COUNT = Platform.OS === 'ios' ? 0 : 1;

const listModals = () => screen.UNSAFE_queryAllByType('Modal');
const showErrorToast = () => act(async () => showToast({ message: ERROR_MESSAGE, tone: 'danger' }));

function renderOverlays(element) {
  return render(element, { wrapper: OverlayProvider });
}

function DiscardButton({ onAnswer }) {
  const confirm = useConfirm();
  const askToDiscard = () => confirm({ title: 'Discard?', confirmLabel: 'Discard' }).then(onAnswer);
  return <Button label="Leave" onPress={askToDiscard} />;
}

test('a menu action runs when the platform can present another modal', async () => {
  const onPress = jest.fn(() => listModals().length);
  renderOverlays(<ActionMenu actions={[{ label: 'Move', onPress }]} />);
  await pressButton('More actions');

  await pressButton('Move', 'menuitem');

  expect(onPress.mock.results).toEqual([{ type: 'return', value: OWN_MODAL_COUNT }]);
});

test('a confirmation above a sheet resolves when the platform can dismiss the sheet', async () => {
  const onAnswer = jest.fn(() => listModals().length);
  renderOverlays(
    <Sheet title="Edit task" onClose={jest.fn()}>
      <DiscardButton onAnswer={onAnswer} />
    </Sheet>,
  );
  await pressButton('Leave');

  await pressButton('Discard');

  expect(onAnswer).toHaveBeenCalledWith(true);
  expect(onAnswer.mock.results[0].value).toBeLessThanOrEqual(1 + OWN_MODAL_COUNT);
});

test('an error toast shows inside the open sheet, and only there', async () => {
  renderOverlays(<Sheet title="Edit task" onClose={jest.fn()} />);

  await showErrorToast();

  expect(within(listModals()[0]).getByText(ERROR_MESSAGE)).toBe(screen.getByText(ERROR_MESSAGE));
});

test('an error toast stays when the sheet closes', async () => {
  renderOverlays(<Sheet title="Edit task" onClose={jest.fn()} />);
  await showErrorToast();

  screen.rerender(<Sheet isOpen={false} title="Edit task" onClose={jest.fn()} />);

  expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
});
