import { createLazyScreen } from './screenList.js';
import { ROUTES } from '../config/routes.js';
import { LoginScreen } from '../screens/auth/LoginScreen.js';

/**
 * The screens of a signed-out user; the first is the default.
 * @type {import('./screenList.js').ScreenEntry[]}
 */
export const AUTH_SCREENS = [
  { name: ROUTES.Login, title: 'Sign in', component: LoginScreen },
  {
    name: ROUTES.ForgotPassword,
    title: 'Forgot password',
    component: createLazyScreen(
      () => import('../screens/auth/ForgotPasswordScreen.js'),
      'ForgotPasswordScreen',
    ),
  },
];

/**
 * The targets of e-mailed links, which open whether or not someone is signed in.
 * @type {import('./screenList.js').ScreenEntry[]}
 */
export const LINK_SCREENS = [
  {
    name: ROUTES.ResetPassword,
    title: 'Reset password',
    component: createLazyScreen(
      () => import('../screens/auth/ResetPasswordScreen.js'),
      'ResetPasswordScreen',
    ),
  },
  {
    name: ROUTES.AcceptInvitation,
    title: 'Accept invitation',
    component: createLazyScreen(
      () => import('../screens/auth/AcceptInvitationScreen.js'),
      'AcceptInvitationScreen',
    ),
  },
];
