import { act, fireEvent, screen } from '@testing-library/react-native';

import { MEMORY_SERVER_PASSWORD } from '../dev/memoryServer/routes/auth.js';

/** Presses the control with this accessible name, and lets the work that it starts settle. */
export async function pressButton(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function signInAs({ email }, password = MEMORY_SERVER_PASSWORD) {
  await enterText('Company e-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

/** Ends every session on the memory server and waits until the app notices. Needs fake timers. */
export async function expireSession(server) {
  server.revokeSessions();
  server.disconnectSockets();
  await act(() => jest.advanceTimersByTimeAsync(1000));
}
