import { act, fireEvent, screen } from '@testing-library/react-native';

import { DESKTOP_WIDTH, PHONE_WIDTH, renderApp } from '../../test/renderApp.js';

describe.each([PHONE_WIDTH, DESKTOP_WIDTH])('at a width of %i', (width) => {
  test('an update is offered only once it is waiting', async () => {
    await renderApp({ role: 'employee', width });
    expect(screen.queryByText('Update available')).toBeNull();
  });

  test('a waiting update is applied only when the user reloads', async () => {
    const { appUpdates } = (await renderApp({ role: 'employee', width })).adapters;
    act(() => appUpdates.subscribe.mock.lastCall[0]());
    expect(appUpdates.apply).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Reload' }));
    expect(appUpdates.apply).toHaveBeenCalledTimes(1);
  });
});
