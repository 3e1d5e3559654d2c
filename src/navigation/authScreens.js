import { ROUTES } from '../config/routes.js';
import { AcceptInvitationScreen } from '../screens/auth/AcceptInvitationScreen.js';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen.js';
import { LoginScreen } from '../screens/auth/LoginScreen.js';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen.js';

/**
 * The screens of a signed-out user; the first is the default.
 * @type {import('./screenList.js').ScreenEntry[]}
 */
export const AUTH_SCREENS = [
  { name: ROUTES.Login, title: 'Sign in', component: LoginScreen },
  { name: ROUTES.ForgotPassword, title: 'Forgot password', component: ForgotPasswordScreen },
];

/**
 * The targets of e-mailed links, which open whether or not someone is signed in.
 * @type {import('./screenList.js').ScreenEntry[]}
 */
export const LINK_SCREENS = [
  { name: ROUTES.ResetPassword, title: 'Reset password', component: ResetPasswordScreen },
  { name: ROUTES.AcceptInvitation, title: 'Accept invitation', component: AcceptInvitationScreen },
];
