import { createTownMap } from './createTownMap.js';
import { SampleCamera } from './SampleCamera.js';
import { StandInControl } from './StandInControl.js';
import { createStoredChoice } from './storedChoice.js';
import { createSwitchableLocation } from './switchableLocation.js';

/** Replaces what a desk lacks, and returns the adapters with the control to render above the app. */
export function applyStandIns(platformAdapters) {
  const position = createSwitchableLocation(platformAdapters);
  const cameraChoice = createStoredChoice(platformAdapters.storage, 'dev:cameraMode', {
    sample: { label: 'Sample picture', Camera: SampleCamera },
    device: { label: 'This device’s camera', Camera: platformAdapters.Camera },
  });

  function SwitchableCamera(props) {
    const { Camera } = cameraChoice.options[cameraChoice.getValue()];
    return <Camera {...props} />;
  }

  return {
    adapters: {
      ...platformAdapters,
      location: position.location,
      backgroundTracking: position.backgroundTracking,
      Camera: SwitchableCamera,
      Map: createTownMap(platformAdapters, position.setSite),
    },
    positionChoice: position.choice,
    overlay: <StandInControl positionChoice={position.choice} cameraChoice={cameraChoice} />,
  };
}
