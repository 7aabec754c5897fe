import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import * as timelineScale from '@/components/timeline/timeline-scale';
import * as dayPlan from '@/domain/astronomy/day-plan';
import { measureGeodesic } from '@/domain/geodesy/geodesic';
import { usePinStore } from '@/stores/pin.store';

import { createFakeDevice } from '../fakes/fake-device';
import {
  drag,
  findDayLine,
  getMapView,
  getOverlayFeatures,
  longPressMap,
  openDetails,
} from '../support/map-screen';
import { advanceTime, navigate, press, renderApp, toggleSwitch, typeText } from '../support/render-app';

const TIMELINE_WIDTH = 358;

const expectTime = (time) => expect(screen.getByRole('button', { name: `Time, ${time}` })).toBeOnTheScreen();
const expectDate = (date) => expect(screen.getByRole('button', { name: `Date, ${date}` })).toBeOnTheScreen();
const scrubToFraction = (fraction) => drag('day-scrubber', { x: 0 }, { x: fraction * TIMELINE_WIDTH });
const openPlan = (lat, lon, time) => renderApp({ path: `/plan?lat=${lat}&lon=${lon}&time=${time}` });

const spyOnDayPlan = () => jest.spyOn(dayPlan, 'computeDayPlan').mockClear();

const measureLine = ({ geometry: { coordinates } }) => {
  const [start, end] = [coordinates[0], coordinates.at(-1)].map(([lon, lat]) => ({ lat, lon }));
  return measureGeodesic(start, end);
};

const pickWallClock = async (buttonName, isoWallClock) => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  await press(buttonName);
  const picker =
    Platform.OS === 'ios' ? screen.UNSAFE_getByType(DateTimePicker).props : openDialog.mock.lastCall[0];
  act(() => picker.onValueChange({}, new Date(`${isoWallClock}Z`)));
  if (Platform.OS === 'ios') await press('Done');
};

describe('the pin', () => {
  it('takes the name and time zone of the place where the map is long-pressed', async () => {
    await renderApp();

    await longPressMap(27.7, 85.32);

    expect(screen.getByText('Kathmandu')).toBeOnTheScreen();
    expect(screen.getByText(/Kathmandu UTC\+5:45/)).toBeOnTheScreen();
  });

  it('moves east when it is dragged to the right', async () => {
    await renderApp();

    await drag('primary-pin', { absoluteX: 100, absoluteY: 100 }, { absoluteX: 200, absoluteY: 100 });

    expect(measureGeodesic({ lat: 51.5, lon: -0.13 }, usePinStore.getState().primary).bearingDeg).toBeCloseTo(
      90,
      1,
    );
  });

  const dragPinBy = (offsetPx) =>
    drag('primary-pin', { absoluteX: 100, absoluteY: 100 }, { absoluteX: 100 + offsetPx, absoluteY: 100 });

  it('does not recompute the day during a short drag', async () => {
    await renderApp();
    const computeDayPlan = spyOnDayPlan();
    await dragPinBy(50);
    expect(computeDayPlan).not.toHaveBeenCalled();
  });

  it('recomputes the day for the exact position once it rests', async () => {
    await renderApp();
    const computeDayPlan = spyOnDayPlan();
    await dragPinBy(50);
    await advanceTime(250);
    expect(computeDayPlan.mock.lastCall[0]).toMatchObject(usePinStore.getState().primary);
  });

  it('recomputes the day at once during a long drag', async () => {
    await renderApp();
    const computeDayPlan = spyOnDayPlan();
    await dragPinBy(300);
    expect(computeDayPlan.mock.lastCall[0]).toMatchObject(usePinStore.getState().primary);
  });

  it('survives a restart, with the selected time', async () => {
    const { restart } = await openPlan(27.7, 85.32, '2028-03-04T01:00:00Z');

    await restart();

    expectTime('06:45');
  });

  it('stays where it is when a link is invalid', async () => {
    await renderApp({ path: '/plan?lat=91&lon=0' });

    expect(usePinStore.getState().primary).toEqual({ lat: 51.5, lon: -0.13 });
    expect(screen.getByText('That link is incomplete')).toBeOnTheScreen();
  });
});

describe('the time', () => {
  it('keeps ticking while Now is on', async () => {
    await renderApp();

    await advanceTime(60_000);

    expectTime('10:01');
  });

  it('stops ticking once the user steps to another day', async () => {
    await renderApp();

    await press('Next day');
    await advanceTime(60_000);

    expectDate('Tue 22 Jun 2027');
    expectTime('10:00');
  });

  it('returns to the clock on Now', async () => {
    await openPlan(51.5, -0.13, '2030-01-01T00:00:00Z');

    await press('Follow the current time', 'switch');

    expectDate('Mon 21 Jun 2027');
  });

  it("reads the system picker's value in the pin's time zone", async () => {
    await openPlan(27.7, 85.32, '2027-06-21T00:00:00Z');

    await pickWallClock(/^Time/, '2027-06-21T23:30');

    expectDate('Mon 21 Jun 2027');
    expectTime('23:30');
  });

  it("follows the phone's 12-hour clock", async () => {
    await renderApp({
      now: '2027-06-21T15:05Z',
      services: { device: createFakeDevice({ uses24HourClock: false }) },
    });

    expectTime('4:05 pm');
  });

  it('is set by a tap on an event label', async () => {
    await renderApp();

    await press('Sunset at 21:21');

    expectTime('21:21');
  });
});

describe('the timeline', () => {
  it('selects the time under the finger', async () => {
    await renderApp();

    await scrubToFraction(0.75);

    expectTime('18:00');
  });

  it('spans 23 hours on the day that the clocks go forward', async () => {
    await openPlan(40.71, -74, '2025-03-09T17:00:00Z');

    await scrubToFraction(11 / 23);

    expectTime('12:00');
  });

  it('does not recompute the day, redraw the curves or re-render the map while it is scrubbed', async () => {
    await renderApp();
    const computeDayPlan = spyOnDayPlan();
    const getHourTicksMs = jest.spyOn(timelineScale, 'getHourTicksMs');
    const mapProps = getMapView().props;

    await scrubToFraction(0.6);

    expect(computeDayPlan).not.toHaveBeenCalled();
    expect(getHourTicksMs).not.toHaveBeenCalled();
    expect(getMapView().props).toBe(mapProps);
  });

  it('steps by one minute in fine mode', async () => {
    await renderApp();

    await press('Fine scrubbing', 'switch');
    await press('One minute earlier');

    expectTime('09:59');
  });

  it('moves one minute for each 12 points of a fine drag', async () => {
    await renderApp();
    await press('Fine scrubbing', 'switch');

    await drag('fine-scrubber', { translationX: 0 }, { translationX: -36 });

    expectTime('10:03');
  });

  it('is adjustable by a screen reader', async () => {
    await renderApp();

    fireEvent(screen.getByRole('slider', { name: 'Timeline' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expectTime('10:15');
  });
});

describe('the map lines', () => {
  it('point at the sunrise, sunset, moonrise and moonset azimuths', async () => {
    await renderApp();

    const bearingsDeg = getOverlayFeatures('event-lines').map((line) => measureLine(line).bearingDeg);

    expect(bearingsDeg).toEqual(
      [48.913, 311.088, 124.462, 231.193].map((expected) => expect.closeTo(expected, 1)),
    );
  });

  it('dim a body that is below the horizon', async () => {
    await renderApp({ now: '2027-06-21T12:00Z' });

    expect(findDayLine('moon').properties.opacity).toBeLessThan(findDayLine('sun').properties.opacity);
  });

  it('draw the shadow to scale for the typed height', async () => {
    // The sun transits at 61.936°, and refraction adds 0.009°.
    await openPlan(51.5, -0.13, '2027-06-21T12:02:17Z');

    await press(/^Shadow/);
    await typeText('Object height', '12,5');

    expect(measureLine(findDayLine('shadow')).distanceM).toBeCloseTo(
      12.5 / Math.tan((61.945 * Math.PI) / 180),
      2,
    );
  });

  it('have no shadow at night', async () => {
    await renderApp({ now: '2027-06-21T00:00Z' });

    expect(findDayLine('shadow')).toBeUndefined();
  });
});

describe('Details', () => {
  it('gives the next moonrise on a day without one', async () => {
    await openPlan(39.74, -104.99, '2015-11-04T19:00:00Z');

    const details = await openDetails('Moon');

    expect(details.getByRole('button', { name: /No moonrise today/ })).toHaveTextContent(
      /Next rise Thu 5 Nov at 00:/,
    );
  });

  it('says that a Berlin summer night is never fully dark', async () => {
    await openPlan(52.52, 13.4, '2018-06-07T12:00:00Z');

    expect((await openDetails()).getByText('Never fully dark')).toBeOnTheScreen();
  });

  it('says that the galactic centre is always down at 65°N', async () => {
    await openPlan(65, 25, '2027-02-01T12:00:00Z');

    expect(
      (await openDetails('Galactic centre')).getByText('Galactic centre is always down'),
    ).toBeOnTheScreen();
  });

  it('explains the crescent code in words', async () => {
    await openPlan(-53.15, -70.917, '2027-09-30T20:00:00Z');

    expect((await openDetails('Moon')).getByRole('button', { name: /New crescent/ })).toHaveTextContent(
      /Easily visible.*Code A/,
    );
  });
});

describe('Settings', () => {
  it('keeps a height typed with a decimal comma across a restart', async () => {
    const { restart } = await renderApp({ path: '/settings' });
    await typeText('Observer height', '2,5');

    await restart();
    await navigate('/settings');

    expect(screen.getByLabelText('Observer height')).toHaveDisplayValue('2.5');
  });

  it('shows the limits beside an out-of-range height', async () => {
    await renderApp({ path: '/settings' });

    await typeText('Observer height', '5000');

    expect(screen.getByText('Enter a number from 0 to 1,000 m.')).toBeOnTheScreen();
  });

  it('does not keep the valid prefix of an out-of-range height', async () => {
    await renderApp({ path: '/settings' });

    await typeText('Observer height', '500');
    await typeText('Observer height', '5000');
    await press('Back');

    expect(screen.getByRole('button', { name: 'Sunrise at 04:43' })).toBeOnTheScreen();
  });

  it('removes a band from the timeline', async () => {
    await renderApp({ path: '/settings' });

    await toggleSwitch('Golden hour');
    await press('Back');

    expect(screen.queryAllByTestId('band-golden', { includeHiddenElements: true })).toEqual([]);
    expect(screen.queryAllByTestId('band-civil', { includeHiddenElements: true })).toHaveLength(2);
  });

  it('shows lengths in feet', async () => {
    await renderApp({ path: '/settings' });

    await press('Imperial', 'tab');
    await press('Back');

    expect(screen.getByRole('button', { name: /^Shadow \d+ ft$/ })).toBeOnTheScreen();
  });
});

/** Applies `changes` to the window during each test of the enclosing block. */
const overrideWindow = (changes) => {
  const defaultWindow = Dimensions.get('window');
  beforeEach(() => act(() => Dimensions.set({ window: { ...defaultWindow, ...changes } })));
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));
};

describe('large text', () => {
  overrideWindow({ fontScale: 1.3 });

  it('leaves the weekday out of the date', async () => {
    await renderApp();
    expectDate('21 Jun 2027');
  });
});

describe('a phone on its side', () => {
  overrideWindow({ width: 844, height: 390 });

  it('starts with the day’s events in place of Details', async () => {
    await renderApp();
    expect(screen.getByRole('button', { name: /^Sunrise 49°/ })).toHaveTextContent(/04:43/);
    expect(screen.queryByTestId('details')).toBeNull();
  });

  it('expands the events into Details', async () => {
    await renderApp();
    expect((await openDetails()).getByText('Morning')).toBeOnTheScreen();
  });

  it('keeps the timeline beside an open panel', async () => {
    await renderApp();
    await press('Line of sight', 'switch');
    await scrubToFraction(0.75);
    expectTime('18:00');
  });
});
