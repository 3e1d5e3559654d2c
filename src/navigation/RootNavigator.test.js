import { screen } from '@testing-library/react-native';

import { pressButton, signInAs } from '../../test/actions.js';
import { DESKTOP_WIDTH, renderApp } from '../../test/renderApp.js';

const findHeading = (name) => screen.findByRole('heading', { name });

test('an employee has five tabs on a phone', async () => {
  await renderApp();

  await findHeading('Today');

  expect(screen.getAllByRole('tab')).toHaveLength(5);
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('an admin reaches the management screens through More and returns to it', async () => {
  await renderApp({ role: 'admin', url: '/admin/more' });

  await pressButton('Visits');
  await findHeading('Visits');
  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
  await pressButton('Back');

  expect(await findHeading('More')).toBeOnTheScreen();
});

test('a portrait tablet shows tables above the tab bar', async () => {
  await renderApp({ role: 'admin', url: '/admin/people', width: 820 });

  expect(await screen.findByText('Last seen')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
});

test('the sidebar opens a tab from a pushed screen', async () => {
  await renderApp({ url: '/profile', width: DESKTOP_WIDTH });
  await findHeading('Profile');

  await pressButton('My Tasks', 'link');

  expect(await findHeading('My Tasks')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('the sidebar marks Profile, not a tab, on a page of the profile', async () => {
  await renderApp({ url: '/profile', width: DESKTOP_WIDTH });
  await findHeading('Profile');
  await pressButton('Who can see what');

  const currentLinks = screen.getAllByRole('link').filter(({ props }) => props['aria-current']);

  expect(currentLinks).toEqual([screen.getByRole('link', { name: /^Profile/ })]);
});

test('Back from a linked screen leads to the tab that it belongs to', async () => {
  await renderApp({ role: 'admin', url: '/admin/visits/edit' });
  await screen.findByText('Create a checklist first');

  await pressButton('Back');

  expect(await findHeading('Visits')).toBeOnTheScreen();
});

test('a link opened while signed out opens after signing in', async () => {
  const { user } = await renderApp({ url: '/tasks', isSignedIn: false });

  await signInAs(user);

  expect(await findHeading('My Tasks')).toBeOnTheScreen();
});

test('the sign-in address opens its next parameter after signing in', async () => {
  const { user } = await renderApp({ url: '/login?next=%2Ftasks', isSignedIn: false });

  await signInAs(user);

  expect(await findHeading('My Tasks')).toBeOnTheScreen();
});

test.each(['/no-such-page', '/admin/agenda'])('%s is not found for an employee', async (url) => {
  await renderApp({ url });
  await findHeading('Page not found');

  await pressButton('Go to the start');

  expect(await findHeading('Today')).toBeOnTheScreen();
});

test('the sign-in address leads a signed-in user to the first tab', async () => {
  await renderApp({ url: '/login' });

  expect(await findHeading('Today')).toBeOnTheScreen();
});
