export const sky = {
  nightMode: 'Night mode',
  dome: 'The sky over the pin, with the Milky Way, stars and constellations',
  loading: 'Loading the sky',
  loadFailed: 'Sky not loaded. Reload the page.',
  shortBody: { sun: 'Sun', moon: 'Moon', galacticCenter: 'Core' },
  redScreen: {
    section: 'At night',
    title: 'Red screen',
    detail: 'Keeps your night vision. Turn the phone’s brightness down too.',
  },
  summary: {
    dark: 'Core in the dark',
    moonFree: 'Moon-free',
    notUp: 'Not tonight',
    neverDark: 'Never dark',
    none: 'None',
  },
  lightPollution: {
    title: 'Light pollution',
    atPin: '%{band} · %{magnitude}',
    estimate: 'Estimate',
    noData: 'No estimate this near the pole',
    failed: 'The overlay could not be drawn',
    explanation:
      'This is an estimate from satellite night lights and town populations, not a measurement. It tends to be too dark, and it knows nothing of nearby lamps. Numbers are magnitudes per square arcsecond overhead on a clear, moonless night: higher is darker.',
    atLeast: '%{magnitude}+',
    below: 'under %{magnitude}',
    bands: {
      dark: { name: 'Dark sky', detail: 'Bortle 1–3 · the Milky Way in full detail' },
      rural: { name: 'Rural', detail: 'Bortle 4 · a clear band, glow on the horizon' },
      suburban: { name: 'Suburban', detail: 'Bortle 5 · a faint band, washed out low down' },
      urban: { name: 'Town', detail: 'Bortle 6–7 · barely there overhead' },
      city: { name: 'City', detail: 'Bortle 8–9 · only the bright stars' },
    },
  },
};
