export const map = {
  pin: 'Pin. Drag it, or long-press the map, to move it.',
  nearTown: 'Near %{name}',
  openSettings: 'Settings',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  now: 'Now',
  followNow: 'Follow the current time',
  pick: { date: 'Date, %{value}', time: 'Time, %{value}' },
  picker: { date: 'Date', time: 'Time at the pin' },
  goToEvent: '%{event} at %{time}',
  north: 'N',
  magneticNorth: 'MN',
  noEvent: 'None',
  invalidLink: {
    title: 'That link is incomplete',
    message: 'The pin has not moved. Ask for the link again.',
  },
  timeline: {
    label: 'Timeline',
    fine: 'Fine scrubbing',
    previousMinute: 'One minute earlier',
    nextMinute: 'One minute later',
    showDetails: 'Show details',
    hideDetails: 'Hide details',
  },
  shadow: {
    chip: 'Shadow %{length}',
    title: 'Shadow',
    heightLabel: 'Object height',
    explanation:
      'The dark line on the map is the shadow of an object this tall at the pin, to scale on level ground.',
  },
  hints: {
    longPress: 'Drag the pin, or long-press the map to drop it.',
    fineScrub: 'Pull the timeline up for details. Tap its magnifier to scrub by the minute.',
  },
};
