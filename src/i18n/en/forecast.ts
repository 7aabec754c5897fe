export const forecast = {
  title: 'Forecast',
  subtitle: 'Sunrise and sunset colour · %{place}',
  kind: { sunrise: 'Sunrise', sunset: 'Sunset' },
  shortKind: { sunrise: 'Rise', sunset: 'Set' },
  sample: 'Sample data',
  age: 'Cloud forecast made %{age} ago.',
  disclaimer: 'The score is an estimate from forecast cloud. It has not been checked against real skies.',
  eventLabel: '%{kind}, %{date}, score %{score}',
  noScore: 'The current forecast does not reach this time.',
  noRating: 'No score',
  rating: { poor: 'Little colour', fair: 'Some colour', good: 'Good colour', great: 'Vivid colour' },
  legend: { label: 'Score from 0, dull, to 100, vivid', low: 'Dull', high: 'Vivid' },
  layerFailed: 'Colour layer unavailable · Retry',
  layerLoading: 'Loading the colour layer',
  reason: {
    upperCloud: {
      none: 'Little cloud to catch the light',
      some: 'Middle and high cloud to catch the light',
      heavy: 'A thick sheet of middle or high cloud',
    },
    lowCloud: {
      none: 'Little low cloud in the way',
      some: 'Low cloud hides part of the sky',
      heavy: 'Low cloud hides most of the sky',
    },
    blockedLight: {
      none: 'Open sky toward the sun',
      some: 'Cloud toward the sun dims the light',
      heavy: 'Cloud toward the sun blocks the light',
    },
  },
  state: {
    notCovered: {
      title: 'Not covered here',
      message:
        'The forecast covers the lower 48 US states, southern Canada and Europe. Move the pin there to see it.',
    },
    noForecast: {
      title: 'No current forecast',
      message: 'There is no cloud forecast for the next three days yet. Try again later.',
    },
    noEvents: {
      title: 'No sunrise or sunset',
      message: 'The sun does not rise or set at the pin in the next three days.',
    },
    offline: { title: 'Needs a connection', message: 'The forecast returns as soon as you are online.' },
    failed: {
      title: 'Could not load the forecast',
      message: 'The server did not answer. Try again in a moment.',
    },
  },
  paywall: {
    headline: 'Will the sky light up?',
    features: {
      scores: 'A score for each sunrise and sunset of the next three days, with its reasons',
      layer: 'A map of where the best chance of colour is',
    },
    coverage: 'Covers the lower 48 US states, southern Canada and Europe',
    covered: 'Your pin is covered',
    subscribe: 'Subscribe · %{price}',
    restore: 'Restore subscription',
    signIn: 'Sign in to use your subscription',
    expired: 'Your subscription ended on %{date}.',
    free: 'Everything else in Ridgelight works without a subscription.',
    notice: {
      cancelled: 'The purchase was cancelled. You have not been charged.',
      failed: 'The purchase did not go through. Try again, or restore it if you were charged.',
      unavailable: 'Purchasing is not available in this build.',
      nothingToRestore: 'No active subscription was found.',
      restoreFailed: 'Could not check your subscription. Check your connection and try again.',
    },
  },
};
