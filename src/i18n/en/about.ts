export const about = {
  title: 'About Ridgelight',
  name: 'Ridgelight',
  version: 'Version %{version}',
  privacy: 'What leaves your phone',
  credits: 'Data credits',
  mapCredit: {
    title: 'Maps and elevation',
    detail: '©\u00a0Mapbox, ©\u00a0OpenStreetMap contributors, ©\u00a0Maxar',
  },
  data: {
    nothing: {
      title: 'Times and directions: nothing',
      detail:
        'They are worked out on your phone. So are reminders, and the camera picture is never saved or sent. There are no ads or analytics.',
    },
    map: {
      title: 'The area you look at',
      detail:
        'Map and elevation tiles come from Mapbox, or from OpenStreetMap for its map type. Mapbox telemetry is off.',
    },
    search: {
      title: 'Place searches',
      detail: 'The text goes to the Ridgelight server, which does not log it.',
    },
    account: {
      title: 'Your email address and saved locations',
      detail: 'Only when you sign in to sync. Deleting your account removes them from the server.',
    },
    forecast: {
      title: 'The pin, for a forecast',
      detail: 'Only while you use the Forecast tab as a subscriber.',
    },
  },
};
