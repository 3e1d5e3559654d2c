import { createTownMap } from './createTownMap.js';
import { PositionControl } from './PositionControl.js';
import { SampleCamera } from './SampleCamera.js';
import { createSimulatedLocation } from './simulatedLocation.js';

const doNothing = async () => {};

/** Replaces what a desk lacks, and returns the adapters with the control to render above the app. */
export function applyStandIns(platformAdapters) {
  const simulation = createSimulatedLocation(platformAdapters.storage);
  return {
    adapters: {
      ...platformAdapters,
      location: { ...platformAdapters.location, ...simulation.adapter },
      // The real service needs the system's location permission, which the simulation never asks for.
      backgroundTracking: {
        ...platformAdapters.backgroundTracking,
        start: doNothing,
        stop: doNothing,
      },
      Camera: SampleCamera,
      Map: createTownMap(platformAdapters, simulation.setSite),
    },
    overlay: <PositionControl simulation={simulation} />,
  };
}
