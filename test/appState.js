import { AppState } from 'react-native';

/** Forgets earlier listeners and puts the app in the foreground. */
export function resetAppState() {
  AppState.addEventListener.mockClear();
  AppState.currentState = 'active';
}

/** Reports `state` to every listener of the Jest preset's AppState mock. */
export function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls
    .filter(([eventName]) => eventName === 'change')
    .forEach(([, listener]) => listener(state));
}
