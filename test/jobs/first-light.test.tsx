import { screen } from '@testing-library/react-native';

import { createFakeElevation } from '../fakes/fake-elevation';
import { longPressMap, openDetails } from '../support/map-screen';
import { advanceTime, press, renderApp } from '../support/render-app';

const readMinuteOfDay = (text) => {
  const [, hours, minutes] = /(\d\d):(\d\d)/.exec(text);
  return 60 * Number(hours) + Number(minutes);
};

it('finds first light on the floor of the Langtang valley, well after the almanac sunrise', async () => {
  await renderApp({ now: '2027-11-01T06:00:00Z', services: { elevation: createFakeElevation() } });
  await longPressMap(28.2, 85.46);
  const details = await openDetails();
  await advanceTime(500);
  await advanceTime(500);
  const sunriseMinute = readMinuteOfDay(details.getAllByText(/^\d\d:\d\d$/)[0].props.children[0]);

  await press(/^Clears the ridge at/);
  await press(/^Appears(?! at)/);

  const firstLightMinute = readMinuteOfDay(screen.getByLabelText(/^Time, /).props.accessibilityLabel);
  // The valley's south wall stands over 20° high, and the sun climbs 13° an hour at most.
  expect(firstLightMinute - sunriseMinute).toBeGreaterThan(90);
});
