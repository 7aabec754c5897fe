export const position = {
  locate: 'Move the pin to my location',
  locating: 'Finding your location',
  autoRotate: 'Turn the map with the compass',
  northUp: 'Turn the map to north',
  lock: 'Lock the pin',
  locked: 'The pin is locked',
  unlock: 'Unlock',
  undo: 'Undo the last pin move',
  failure: {
    permissionDenied: {
      title: 'Location access is off',
      message:
        'Allow Ridgelight to use your location to see where you stand and to turn the map with the compass. You can still move the pin by hand.',
    },
    servicesOff: {
      title: 'Location services are off',
      message: 'Switch on location in your phone’s settings, then try again.',
    },
    noFix: {
      title: 'No position yet',
      message:
        'Move to where you can see the sky and try again. With no signal, a first fix can take a few minutes.',
    },
  },
};
