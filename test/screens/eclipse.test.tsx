import { fireEvent, screen } from '@testing-library/react-native';

import { t } from '@/i18n';

import { drag, longPressMap } from '../support/map-screen';
import { setReminder } from '../support/reminders';
import { advanceTime, press, renderApp, typeText } from '../support/render-app';

const SEARCH_LABEL = t('placeSearch.fieldLabel');
const LUXOR = { name: 'Luxor', lat: 25.69, lon: 32.64 };
const SEVILLE = { name: 'Seville', lat: 37.39, lon: -5.98 };
const SYDNEY = { name: 'Sydney', lat: -33.87, lon: 151.21 };

const renderAt = (place, path) => renderApp({ services: { getInitialPlace: () => place }, path });

const openSimulator = async (place, eclipseId = '2027-08-02') => {
  await renderAt(place, `/eclipse/${eclipseId}`);
  await press('Simulator', 'tab');
};

const getSliderText = () => screen.getByRole('slider', { name: 'Eclipse time' }).props['aria-valuetext'];

it('reads "not total" at Seville', async () => {
  await renderAt(SEVILLE, '/eclipse/2027-08-02');

  expect(screen.getByText(/^9\d\.\d% covered, not total$/)).toBeOnTheScreen();
});

it('updates the circumstances when the pin moves', async () => {
  await renderAt(SYDNEY, '/eclipse/2027-08-02');
  expect(screen.getByText('Not visible from the pin')).toBeOnTheScreen();

  await longPressMap(LUXOR.lat, LUXOR.lon);

  expect(screen.getByText('Totality begins')).toBeOnTheScreen();
});

it('returns from Search with the circumstances of the chosen place', async () => {
  await renderAt(SYDNEY, '/eclipse/2027-08-02');
  await press('See it from another place');
  await typeText(SEARCH_LABEL, '25.69, 32.64');

  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
  await advanceTime();

  expect(screen.getByText('Totality begins')).toBeOnTheScreen();
});

it('moves the pin to the central line', async () => {
  await renderAt(SEVILLE, '/eclipse/2027-08-02');

  await press(/^\d+ km S$/);

  expect(screen.getByText('The pin is on it')).toBeOnTheScreen();
  expect(screen.getByText(/^Total for 4 min/)).toBeOnTheScreen();
});

it('filters the list to the eclipses visible from the pin', async () => {
  await renderAt(SYDNEY, '/events');
  await press('Eclipses', 'tab');

  await press('Visible from the pin', 'checkbox');

  expect(screen.queryByText(/^Mon 2 Aug 2027/)).toBeNull();
  expect(screen.getByText(/^Sat 22 Jul 2028/)).toBeOnTheScreen();
});

it('explains a link to a date without an eclipse', async () => {
  await renderAt(LUXOR, '/eclipse/2027-01-01');

  expect(screen.getByText('No eclipse on this date')).toBeOnTheScreen();
});

describe('a reminder', () => {
  it('counts back from the maximum on request', async () => {
    const { services } = await renderAt(LUXOR, '/eclipse/2027-08-02');
    await press(/^Remind me: Total solar eclipse/);

    await press('Maximum', 'tab');
    await press(/^10 min before/, 'checkbox');

    expect(services.notifications.getPending()).toMatchObject([
      { title: 'Total solar eclipse: maximum in 10 min', triggerTimeMs: Date.parse('2027-08-02T09:55:00Z') },
    ]);
  });

  it('for the start is checked when the bell opens again', async () => {
    await renderAt(LUXOR, '/eclipse/2027-08-02');
    await setReminder('Total solar eclipse', '1 h before');

    await press(/^Reminder set: Total solar eclipse/);

    expect(screen.getByRole('checkbox', { name: /^1 h before/ })).toBeChecked();
  });
});

describe('simulator', () => {
  it('draws the corona only in totality', async () => {
    await openSimulator(LUXOR);
    const queryCorona = () => screen.queryByTestId('corona', { includeHiddenElements: true });
    await press('Previous contact');

    await press('One second later');
    expect(queryCorona()).not.toBeNull();

    await press('One second earlier');
    await press('One second earlier');
    expect(queryCorona()).toBeNull();
  });

  it('scrubs to first contact', async () => {
    await openSimulator(LUXOR);

    await drag('eclipse-slider', { x: 100 }, { x: 0 });

    expect(getSliderText()).toMatch(/^11:40:/);
  });

  it('narrows the slider to a minute around totality', async () => {
    await openSimulator(LUXOR);
    await press('Fine control around maximum', 'switch');

    await drag('eclipse-slider', { x: 100 }, { x: 0 });

    expect(getSliderText()).toMatch(/^13:01:/);
  });

  it('draws the horizon when the sun is low', async () => {
    await openSimulator({ name: 'Burgos', lat: 42.34, lon: -3.7 }, '2026-08-12');

    expect(screen.getByText(/^Horizon, 8\.3° below/)).toBeOnTheScreen();
  });
});
