import { BackgroundLayer, ImageSource } from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeAr } from '../fakes/fake-ar';
import { createFakeCompass, createFakePosition } from '../fakes/fake-position';
import { drag, getMapView, getOverlayFeatures, longPressMap, openDetails } from '../support/map-screen';
import { advanceTime, navigate, press, renderApp, toggleSwitch } from '../support/render-app';
import { findSkyLabelPoint, getSky } from '../support/sky';

const LAUREBINA_NIGHT = '/plan?lat=28.0925&lon=85.3799&time=2027-06-04T16:55:00Z';
const AT_THE_PIN = { fix: { lat: 51.5, lon: -0.13, accuracyM: 5 } };

const openNightMode = async (options = { path: LAUREBINA_NIGHT }) => {
  const app = await renderApp(options);
  await press('Night mode', 'switch');
  return app;
};

const openAr = async (services = {}) => {
  const app = await renderApp({ services: { position: createFakePosition(AT_THE_PIN), ...services } });
  await press('Open the AR view');
  return app;
};

const setForeground = async ({ device }, isForeground) => {
  act(() => device.setForeground(isForeground));
  await advanceTime();
};

const getShadeOpacity = () =>
  screen.UNSAFE_getAllByType(BackgroundLayer).find(({ props }) => props.id === 'shade').props.style
    .backgroundOpacity;

const listMarkTexts = () => getSky().guides.marks.map(({ text }) => text);

describe('night mode', () => {
  it('shows the dark map', async () => {
    await openNightMode();

    expect(getMapView().props.styleURL).toMatch(/dark/);
  });

  it('shades a chosen map type instead of replacing it', async () => {
    await openNightMode();
    await press(/^Map type/);
    await press(/Satellite/, 'radio');

    expect(getMapView().props.styleURL).toMatch(/satellite/);
    expect(getShadeOpacity()).toBeGreaterThan(0.5);
  });

  it('draws the line of the galactic center in place of the sun’s', async () => {
    await openNightMode();

    expect(getOverlayFeatures('night-lines')).toHaveLength(1);
    expect(getOverlayFeatures('day-lines')).toBeNull();
  });

  it('turns the dome with the map', async () => {
    await openNightMode();
    const { width } = getSky().camera;
    act(() =>
      getMapView().props.onCameraChanged({
        properties: { center: [85.38, 28.09], zoom: 12, heading: 90, pitch: 0 },
      }),
    );

    expect(findSkyLabelPoint('Polaris').x).toBeLessThan(width / 4);
  });

  it('moves the stars with the time', async () => {
    await openNightMode();
    const eveningX = findSkyLabelPoint('Vega').x;
    await drag('day-scrubber', { x: 200 }, { x: 240 });

    expect(findSkyLabelPoint('Vega').x).toBeLessThan(eveningX);
  });

  it('runs the timeline from noon to noon', async () => {
    await openNightMode();
    await drag('day-scrubber', { x: 200 }, { x: 358 });

    expect(screen.getByText('Sat 5 Jun 2027')).toBeOnTheScreen();
    expect(screen.getByText('11:59')).toBeOnTheScreen();
  });

  it('keeps Details on the calendar day after midnight', async () => {
    await renderApp({ path: '/plan?lat=28.0925&lon=85.3799&time=2027-06-04T20:00:00Z' });
    const details = await openDetails('Moon');
    const readTimes = () => details.getAllByText(/^\d\d:\d\d$/).map(({ children }) => children.join(''));
    const dayTimes = readTimes();
    await press('Night mode', 'switch');
    await press('Moon', 'tab');

    expect(readTimes()).toEqual(dayTimes);
  });

  it('marks the dark, moon-free window on a new-moon night', async () => {
    await openNightMode();

    expect(screen.getByText('20:29 – 03:34')).toBeOnTheScreen();
    expect(screen.getAllByTestId('moon-free-window', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('says that a midsummer night in London is never dark', async () => {
    await openNightMode({});

    expect(screen.getByText('Never dark')).toBeOnTheScreen();
  });

  it('is still on after a restart', async () => {
    await (await openNightMode()).restart();

    expect(screen.getByRole('switch', { name: 'Night mode' })).toBeChecked();
  });
});

describe('light pollution', () => {
  const showLightPollution = async () => {
    await openNightMode({});
    await press('Light pollution', 'checkbox');
    await advanceTime(1000);
  };

  it('draws the overlay and estimates the sky at the pin', async () => {
    await showLightPollution();

    expect(screen.UNSAFE_getByType(ImageSource).props.id).toBe('light-pollution');
    expect(screen.getByText(/^City · 17\.\d$/)).toBeOnTheScreen();
  });

  it('says when the pin is outside the raster', async () => {
    await showLightPollution();
    await longPressMap(78.2, 15.6);

    expect(screen.getByText('No estimate this near the pole')).toBeOnTheScreen();
  });

  it('goes away with night mode', async () => {
    await showLightPollution();
    await press('Night mode', 'switch');

    expect(screen.UNSAFE_queryByType(ImageSource)).toBeNull();
  });
});

describe('the red screen', () => {
  it('filters the map when it is switched on in Settings', async () => {
    await renderApp({ path: '/settings' });
    await toggleSwitch('Red screen');
    await navigate('/');

    expect(screen.getByTestId('red-filter')).toBeOnTheScreen();
  });

  it('filters the camera', async () => {
    await openAr();
    await press('Red screen', 'switch');

    expect(screen.getByTestId('red-filter')).toBeOnTheScreen();
  });
});

describe('the AR view', () => {
  it('has no button on a platform without AR', async () => {
    await renderApp({ services: { ar: null } });

    expect(screen.queryByRole('button', { name: 'Open the AR view' })).toBeNull();
  });

  it('marks the hours, the rises and sets, and the compass points', async () => {
    await openAr();

    expect(listMarkTexts()).toEqual(expect.arrayContaining(['Sunrise 04:43', '13:00', 'N', 'WSW']));
  });

  it('adds the Milky Way on request', async () => {
    await openAr();
    await press('Milky Way and stars', 'switch');

    expect(getSky().showsStars).toBe(true);
  });

  it('uses the phone’s position, and says so when the pin is far away', async () => {
    await openAr({ position: createFakePosition({ fix: { lat: 55.95, lon: -3.19, accuracyM: 5 } }) });

    expect(listMarkTexts()).toContain('Sunrise 04:26');
    expect(screen.getByText(/^Your position · pin is 53\d km away/)).toBeOnTheScreen();
  });

  it('turns the heading with a drag while aligning', async () => {
    await openAr();
    await press('Align the overlay', 'switch');
    await drag('ar-drag', { translationX: 0, translationY: 0 }, { translationX: 80, translationY: 0 });

    expect(screen.getByText(/^Heading −[1-9]/)).toBeOnTheScreen();
  });

  it('resets the alignment', async () => {
    await openAr();
    await press('Align the overlay', 'switch');
    await press('Move the overlay 1° left');
    await press('Reset');

    expect(screen.getByText('Heading +0.0° · Tilt +0.0° · View 67°')).toBeOnTheScreen();
  });

  it('keeps a pinched field of view for the next visit', async () => {
    const { restart } = await openAr();
    await press('Align the overlay', 'switch');
    await drag('ar-pinch', { scale: 1 }, { scale: 10 });
    await advanceTime(2000);
    await restart();
    await navigate('/ar');
    await press('Align the overlay', 'switch');

    expect(screen.getByText(/View 35°$/)).toBeOnTheScreen();
  });

  it.each([
    ['Camera access is off', () => ({ ar: createFakeAr({ isCameraGranted: false }) })],
    ['Location access is off', () => ({ position: createFakePosition({ failure: 'permissionDenied' }) })],
  ])('offers the system settings under "%s"', async (title, createServices) => {
    const { services } = await openAr(createServices());
    await press('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(services.device.openSystemSettings).toHaveBeenCalled();
  });

  it('starts without another prompt on a return from the system settings', async () => {
    const { services } = await openAr({ ar: createFakeAr({ isCameraGranted: false }) });
    services.ar.isCameraGranted = true;
    await setForeground(services, true);

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
    expect(services.ar.requestCameraPermission).toHaveBeenCalledTimes(1);
  });

  it('explains a missing compass', async () => {
    await openAr({ compass: createFakeCompass(false) });

    expect(screen.getByText('This device has no compass')).toBeOnTheScreen();
  });

  it('warns when the sensor sends nothing', async () => {
    await openAr({ ar: createFakeAr({ attitude: null }) });
    await advanceTime(3000);

    expect(screen.getByText(/^No motion readings/)).toBeOnTheScreen();
  });

  it('can use the pin when there is no fix', async () => {
    await openAr({ position: createFakePosition({ failure: 'noFix' }) });
    await press('Use the pin’s position');

    expect(screen.getByText('From the pin, not your position')).toBeOnTheScreen();
  });

  it('retries a camera that failed', async () => {
    await openAr();
    fireEvent(screen.getByTestId('camera-preview'), 'error');
    await press('Try again');

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  it('keeps the display awake only until the user leaves', async () => {
    const { services } = await openAr();
    expect(services.ar.isDisplayLocked).toBe(true);
    await press('Back');

    expect(services.ar.isDisplayLocked).toBe(false);
  });

  it('stops the camera and the sensor in the background', async () => {
    const { services } = await openAr();
    await setForeground(services, false);

    expect(screen.queryByTestId(/^(camera-preview|attitude-sensor)$/)).toBeNull();
  });
});
