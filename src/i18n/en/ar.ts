export const ar = {
  title: 'AR view',
  open: 'Open the AR view',
  starting: 'Starting the camera',
  locating: 'Finding your location',
  usePin: 'Use the pin’s position',
  milkyWay: 'Milky Way and stars',
  target: 'Point me to: %{body}',
  position: {
    far: 'Your position · pin is %{distance} away',
    pin: 'From the pin, not your position',
  },
  align: {
    title: 'Align the overlay',
    hint: 'Phone compasses can be 10° out. Align the overlay before you rely on it.',
    instructions: 'Drag the overlay onto the real sun, moon or a landmark. Pinch to match the lens.',
    notNow: 'The sun and moon show the chosen time. Tap to show them now.',
    values: 'Heading %{heading} · Tilt %{tilt} · View\u00a0%{fieldOfView}',
    turnLeft: 'Move the overlay 1° left',
    turnRight: 'Move the overlay 1° right',
    reset: 'Reset',
  },
  noMotion: 'No motion readings. Wave the phone in a figure of eight, away from metal.',
  failure: {
    cameraDenied: {
      title: 'Camera access is off',
      message:
        'Allow Ridgelight to use the camera to see the sun, moon and Milky Way over the real view. Nothing is recorded.',
    },
    permissionDenied: {
      title: 'Location access is off',
      message: 'Allow Ridgelight to use your location, so that the paths match where you stand.',
    },
    noCompass: {
      title: 'This device has no compass',
      message: 'AR needs one to know which way you are facing. The map shows the same directions.',
    },
    cameraFailed: {
      title: 'The camera did not start',
      message: 'Close any other app that is using it, then try again.',
    },
  },
  backToMap: 'Back to the map',
};
