import { act, screen, within } from '@testing-library/react-native';

import { goToPlace } from '@/actions/pin';
import { computeDeclinationDeg } from '@/domain/geodesy/declination';
import { useFindStore } from '@/stores/find.store';
import { usePinStore } from '@/stores/pin.store';
import { updateSettings } from '@/stores/settings.store';
import { useTimeStore } from '@/stores/time.store';

import { createFakeConnectivity } from '../fakes/fake-connectivity';
import { createFakeElevation } from '../fakes/fake-elevation';
import {
  getMatchRows,
  openFind,
  placeTower,
  pressRow,
  runSearch,
  tapMap,
  TOWER,
  waitForResults,
} from '../support/find-screen';
import { getOverlayFeatures } from '../support/map-screen';
import { press, renderApp, toggleSwitch, typeText } from '../support/render-app';

const NOW = '2027-01-01T12:00:00Z';
const ARCHES = { name: 'Arches', lat: 38.74, lon: -109.5 };

const renderFind = async (services = {}) => {
  const app = await renderApp({ now: NOW, services });
  await openFind();
  return app;
};

const editSearch = () => press('Edit');
const getPreview = () => within(screen.getByTestId('shot-preview'));

describe('the search form', () => {
  it.each([
    ['Highest altitude', '-1', 'Enter more than the lowest altitude.'],
    ['Most lit', '50', 'Enter more than the least lit.'],
    ['Direction', '400', 'Enter a number from 0 to 360.'],
    ['Least lit', '', 'Enter a number from 0 to 100.'],
  ])('rejects %s "%s" beside its field', async (label, text, message) => {
    await renderFind();
    await editSearch();
    await typeText(label, text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
  });

  it('asks before it discards typed text', async () => {
    await renderFind();
    await editSearch();
    await typeText('Direction', '120');
    await press('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('reads the direction as magnetic when Settings says so', async () => {
    await renderFind({ getInitialPlace: () => ARCHES });
    act(() => updateSettings({ northRef: 'magnetic' }));
    await editSearch();
    await runSearch({ 'Magnetic direction': '100' });
    expect(useFindStore.getState().criteria.azimuth).toBeCloseTo(
      100 + computeDeclinationDeg(ARCHES, Date.parse(NOW)),
      1,
    );
  });

  it('keeps the search after a restart', async () => {
    const { restart } = await renderFind();
    await editSearch();
    await runSearch({ Direction: '270' });
    await restart();
    await openFind();
    expect(screen.getByText('Full moon in the west')).toBeOnTheScreen();
  });
});

describe('the results', () => {
  it('say that they stop at 200', async () => {
    await renderFind();
    await editSearch();
    await press('Sun', 'tab');
    await runSearch({ Tolerance: '60' });
    expect(screen.getByText(/^Stopped at 200 matches, on Mon 19 Jul 2027/)).toBeOnTheScreen();
  });

  it('offer a wider search when there are none', async () => {
    await renderFind();
    await editSearch();
    await runSearch({ Direction: '20', Tolerance: '15' });
    await press('Widen the direction to ± 45°');
    await waitForResults();
    expect(getMatchRows()).not.toHaveLength(0);
  });

  it('are filtered by light', async () => {
    await renderFind();
    await press('Filter by light', 'switch');
    await press('Twilight', 'checkbox');
    expect(getMatchRows().filter((row) => !within(row).queryByText('Twilight'))).toEqual([]);
  });

  it('are all listed again when the filter is switched off', async () => {
    await renderFind();
    await press('Filter by light', 'switch');
    await press('Twilight', 'checkbox');
    await press('Filter by light', 'switch');
    expect(screen.getByText(/^\d+ matches$/)).toBeOnTheScreen();
  });

  it('are sorted with golden hour first', async () => {
    await renderFind();
    await press(/Change the order/);
    // The list recycles its rows, so the preview tells which is first. 21 February is at night.
    expect(getPreview().getByText(/^Sun 21 Mar 2027/)).toBeOnTheScreen();
  });

  describe('behind a ridge 10° high', () => {
    const renderBehindRidge = () =>
      renderFind({ elevation: createFakeElevation((_lat, lon) => (lon > -0.1 ? 370 : 0)) });
    const searchBehindRidge = async () => {
      await renderBehindRidge();
      await editSearch();
      await runSearch({ 'Lowest altitude': '0', 'Highest altitude': '5' });
    };

    it('are above the skyline until the user chooses a search', async () => {
      await renderBehindRidge();
      await waitForResults();
      expect(screen.getByText('Full moon on the east skyline')).toBeOnTheScreen();
      expect(within(getMatchRows()[0]).getByText(/\+1[0-2]\.\d°$/)).toBeOnTheScreen();
    });

    it('return to the horizon when the pin moves onto the ridge', async () => {
      await renderBehindRidge();
      act(() => goToPlace({ lat: 51.5, lon: 0 }));
      await waitForResults();
      expect(screen.getByText(/0° to 5° high/)).toBeOnTheScreen();
    });

    it('are marked as hidden when the user searches below it', async () => {
      await searchBehindRidge();
      expect(screen.getAllByText('Behind terrain')).toHaveLength(getMatchRows().length);
      expect(getPreview().getByText('Terrain hides the moon')).toBeOnTheScreen();
    });

    it('offer a search above the skyline', async () => {
      await searchBehindRidge();
      await press('Search above it');
      await waitForResults();
      expect(useFindStore.getState().criteria.altMin).toBeCloseTo(10, 0);
      expect(screen.queryByText('Behind terrain')).not.toBeOnTheScreen();
    });
  });

  it('follow the pin', async () => {
    await renderFind();
    await pressRow(getMatchRows()[0]);
    const firstTimeMs = useTimeStore.getState().selectedTimeMs;
    act(() => goToPlace({ lat: 51.5, lon: -1.13 }));
    await openFind();
    await pressRow(screen.getByText('Sun 21 Feb 2027'));
    // The sky turns a degree in about four minutes.
    expect((useTimeStore.getState().selectedTimeMs - firstTimeMs) / 60_000).toBeCloseTo(4, 0);
  });

  const cancelSearch = async () => {
    await renderApp({ now: NOW });
    // A clock that advances on each reading ends every slice after one step.
    let clockMs = 0;
    const now = jest.spyOn(performance, 'now').mockImplementation(() => (clockMs += 10));
    await press('Find', 'tab');
    await press('Cancel');
    now.mockRestore();
    await waitForResults();
  };

  it('stop arriving when the search is cancelled', async () => {
    await cancelSearch();
    expect(screen.getByText('Search cancelled before the end of your dates.')).toBeOnTheScreen();
    expect(screen.queryByText('Sun 21 Feb 2027')).not.toBeOnTheScreen();
  });

  it('arrive when a cancelled search runs again', async () => {
    await cancelSearch();
    await press('Search again');
    await waitForResults();
    expect(screen.getByText('Sun 21 Feb 2027')).toBeOnTheScreen();
  });
});

describe('the shot preview', () => {
  // astronomy-engine gives 0.544° for 21 February 2027, which is 5.7 mm on the sensor at 600 mm.
  it.each([
    ['Landscape', 24],
    ['Portrait', 36],
  ])('draws the disc to the scale of the lens in %s', async (orientation, sensorHeightMm) => {
    await renderFind();
    await press(/Change the lens/);
    await press('600 mm', 'checkbox');
    await press(orientation, 'tab');
    const { width } = getPreview().getByTestId('shot-disc').props.style;
    const { height } = getPreview().getByRole('img').props.style;
    expect((width / height) * sensorHeightMm).toBeCloseTo(5.7, 1);
  });

  it('steps to the next match', async () => {
    await renderFind();
    await press('Preview the next match');
    expect(getPreview().getByText(/^Sun 21 Mar 2027/)).toBeOnTheScreen();
  });

  it('says that the horizon is level when offline', async () => {
    await renderFind({ connectivity: createFakeConnectivity(false) });
    expect(getPreview().getByText('Level horizon · Needs a connection')).toBeOnTheScreen();
  });
});

describe('a subject', () => {
  const openWhereToStand = async (services = {}) => {
    await renderApp({ now: NOW, services });
    await placeTower();
    await press('Where to stand');
    await waitForResults();
  };

  it('is added on the map from Find', async () => {
    await renderFind();
    await press('Add a subject');
    expect(screen.getByRole('button', { name: /^Subject height/ })).toBeOnTheScreen();
  });

  it('fills in the direction and the altitude of its top', async () => {
    await renderApp({ now: NOW });
    await placeTower();
    await press('Find sun or moon here');
    await waitForResults();
    // atan(150 / 3000) is 2.86°, and the Earth's curvature takes 0.01° from it.
    const { azimuth, altMin, altMax } = useFindStore.getState().criteria;
    expect([azimuth, (altMin + altMax) / 2]).toEqual([expect.closeTo(90), expect.closeTo(2.85)]);
  });

  it('has a track that says when it assumes level ground', async () => {
    await openWhereToStand({ connectivity: createFakeConnectivity(false) });
    expect(screen.getByText('Assumes level ground')).toBeOnTheScreen();
    expect(getOverlayFeatures('observer-track').length).toBeGreaterThan(50);
  });

  it('moves the pin to the point of the track that is tapped', async () => {
    await openWhereToStand();
    const [lon, lat] = getOverlayFeatures('observer-track').at(-5).geometry.coordinates;
    await tapMap({ lat: lat + 0.00001, lon });
    expect(usePinStore.getState().primary).toEqual({ lat, lon });
  });

  it('keeps the time when the locked pin refuses a point of the track', async () => {
    await openWhereToStand();
    act(() => updateSettings({ isPinLocked: true }));
    await tapMap(TOWER);
    expect(useTimeStore.getState().isFollowingNow).toBe(true);
  });

  it('has its track removed with the panel', async () => {
    await openWhereToStand();
    await press('Back to the timeline');
    expect(getOverlayFeatures('observer-track')).toBeNull();
  });
});

describe('Milky Way nights', () => {
  const openMilkyWay = async (services = { getInitialPlace: () => ARCHES }) => {
    await renderFind(services);
    await press('Milky Way nights', 'tab');
    await waitForResults();
  };

  it('show no time on the night of the full moon', async () => {
    await openMilkyWay();
    expect(screen.getByRole('button', { name: 'Night of Fri 18 Jun 2027, no time' })).toBeDisabled();
  });

  it('have none where the bearing range faces north', async () => {
    await openMilkyWay();
    await editSearch();
    await toggleSwitch('Limit the direction');
    await runSearch({ 'From bearing': '300', 'To bearing': '60' });
    expect(screen.getByText('No nights in the coming year')).toBeOnTheScreen();
  });

  it('lead to the map where the core never rises', async () => {
    await openMilkyWay({ getInitialPlace: () => ({ name: 'Tromsø', lat: 69.65, lon: 18.96 }) });
    await press('Move the pin');
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('offer a lower altitude where the core stays below 10°', async () => {
    await openMilkyWay({});
    await press('Allow any altitude and direction');
    await waitForResults();
    expect(screen.getByText('Best nights')).toBeOnTheScreen();
  });
});
