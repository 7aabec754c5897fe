export const settings = {
  title: 'Settings',
  units: { title: 'Units', metric: 'Metric', imperial: 'Imperial' },
  calculations: 'Calculations',
  magneticNorth: {
    title: 'Magnetic north',
    detail: 'Bearings match a hand compass and are marked M. Declination at the pin: %{declination}.',
    east: '%{angle} east',
    west: '%{angle} west',
  },
  refraction: {
    title: 'Atmospheric refraction',
    detail: 'The air lifts the sun and moon by about half a degree at the horizon.',
  },
  observerHeight: {
    title: 'Observer height',
    detail:
      'How far the camera is above the ground around it. From higher up, the sun rises earlier and sets later.',
  },
  timelineBands: 'Timeline bands',
};
