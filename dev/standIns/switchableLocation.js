import { createSimulatedLocation, SIMULATED_POSITIONS } from './simulatedLocation.js';
import { createStoredChoice } from './storedChoice.js';

const POSITION_OPTIONS = { ...SIMULATED_POSITIONS, device: { label: 'This device’s position' } };

/** Returns location adapters that use the simulation or the device, as `choice` selects. */
export function createSwitchableLocation({ storage, location, backgroundTracking }) {
  const choice = createStoredChoice(storage, 'dev:positionMode', POSITION_OPTIONS);
  const simulation = createSimulatedLocation(choice.getValue);
  const isDeviceChosen = () => choice.getValue() === 'device';
  const getSource = () => (isDeviceChosen() ? location : simulation);
  /** The text that the app passed to `backgroundTracking.start`; null while stopped. */
  let notificationText = null;

  function watch(onFix, onError) {
    let stopWatch = getSource().watch(onFix, onError);
    const unsubscribe = choice.subscribe(() => {
      stopWatch();
      stopWatch = getSource().watch(onFix, onError);
    });
    return () => {
      unsubscribe();
      stopWatch();
    };
  }

  // The real service needs the system's location permission, which the simulation never asks for.
  function updateService(text) {
    notificationText = text;
    return text && isDeviceChosen() ? backgroundTracking.start(text) : backgroundTracking.stop();
  }

  async function selectSource(value) {
    const permission = value === 'device' ? await location.requestPermission() : null;
    await choice.setValue(value);
    if (permission === null || permission === 'granted') {
      await updateService(notificationText);
    }
  }

  return {
    choice: { ...choice, setValue: selectSource },
    setSite: simulation.setSite,
    location: {
      ...location,
      getPermission: () => choice.restoration.then(() => getSource().getPermission()),
      requestPermission: () => choice.restoration.then(() => getSource().requestPermission()),
      watch,
    },
    backgroundTracking: {
      ...backgroundTracking,
      start: updateService,
      stop: () => updateService(null),
    },
  };
}
