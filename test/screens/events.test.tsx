import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { deleteLocation, saveLocation, updateLocation } from '@/actions/locations';
import { usePinStore } from '@/stores/pin.store';
import { updateSettings } from '@/stores/settings.store';
import { useTimeStore } from '@/stores/time.store';

import { createFakeNotifications } from '../fakes/fake-notifications';
import reference from '../fixtures/celestial-events.json';
import { getDetails, openDetails } from '../support/map-screen';
import { setReminder } from '../support/reminders';
import { advanceTime, navigate, press, renderApp } from '../support/render-app';

const FULL_MOON_MS = Date.parse(
  reference.moonQuarters.find(({ kind, time }) => kind === 'fullMoon' && time.startsWith('2027-07')).time,
);
const BEFORE_SUNRISE = '2027-06-21T00:00:00Z';

const openEvents = (options = {}) => renderApp({ path: '/events', ...options });

describe('calendar', () => {
  it('sets the map time on a tap', async () => {
    await openEvents();

    await press('Sun 18 Jul · 16:45');

    expect(Math.abs(useTimeStore.getState().selectedTimeMs - FULL_MOON_MS)).toBeLessThan(60_000);
  });

  it('counts down as time passes', async () => {
    await openEvents();
    expect(screen.getByText('5 h 11 min')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.getByText('5 h 10 min')).toBeOnTheScreen();
  });

  it('filters by kind', async () => {
    await openEvents();

    await press('Seasons', 'checkbox');

    expect(screen.queryByText('Full moon')).toBeNull();
    expect(screen.getByText('September 2027')).toBeOnTheScreen();
  });

  it('loads another month at the end of the list', async () => {
    await openEvents();
    const getList = () => screen.UNSAFE_getAllByProps({ testID: 'calendar' })[0];
    const monthCount = getList().props.sections.length;

    fireEvent(getList(), 'endReached');

    expect(getList().props.sections.length).toBeGreaterThan(monthCount);
  });

  it('has no bells where notifications are not available', async () => {
    await openEvents({ services: { notifications: null } });

    expect(screen.queryByLabelText(/^Remind me/)).toBeNull();
    expect(screen.queryByText('Reminders')).toBeNull();
  });
});

describe('reminders', () => {
  it('cancels from the list', async () => {
    const { services } = await openEvents();
    await setReminder('Full moon', '1 h before');
    await press('Reminders', 'tab');

    await press('Cancel reminder: Full moon, 1 h before');

    expect(services.notifications.getPending()).toEqual([]);
    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });

  it('restores a lost notification after a restart', async () => {
    const { services, restart } = await openEvents();
    await setReminder('Apogee', '1 h before');
    const [notification] = services.notifications.getPending();
    await services.notifications.cancel(notification.id);

    await restart();

    expect(services.notifications.getPending()).toEqual([notification]);
  });

  it('prompts for settings when permission is denied', async () => {
    const { services } = await openEvents({
      services: { notifications: createFakeNotifications({ isAllowed: false }) },
    });

    await setReminder('Full moon', '30 min before');
    await press('Open settings');

    expect(services.device.openSystemSettings).toHaveBeenCalled();
    expect(await services.reminderRepository.listReminders()).toEqual([]);
  });

  it('offers the lead times again on a return with permission granted', async () => {
    const notifications = createFakeNotifications({ isAllowed: false });
    const { services } = await openEvents({ services: { notifications } });
    await setReminder('Full moon', '30 min before');
    notifications.isAllowed = true;

    act(() => services.device.setForeground(true));
    await advanceTime();

    expect(screen.getByRole('checkbox', { name: /^30 min before/ })).toBeOnTheScreen();
  });

  it('offers exact alarms where they need consent', async () => {
    const notifications = { ...createFakeNotifications(), requestExactAlarms: jest.fn() };
    await openEvents({ services: { notifications } });
    await setReminder('Full moon', '30 min before');
    await press('Reminders', 'tab');

    await press('Open settings');

    expect(notifications.requestExactAlarms).toHaveBeenCalled();
  });

  it('explains a lead time that has passed', async () => {
    const { services } = await openEvents();

    await setReminder('June solstice', '1 day before');

    expect(screen.getByText(/^That time has already passed/)).toBeOnTheScreen();
    expect(services.notifications.getPending()).toEqual([]);
  });

  it('reports a refused schedule and retries on foreground', async () => {
    const { services } = await openEvents();
    services.notifications.schedule.mockRejectedValueOnce(new Error('Refused.'));
    await setReminder('Full moon', '30 min before');
    expect(screen.getByText('Reminders are not scheduled')).toBeOnTheScreen();

    act(() => services.device.setForeground(true));
    await advanceTime();

    expect(services.notifications.getPending()).toHaveLength(1);
  });

  it('opens the map at the pin and time of the notification that launched the app', async () => {
    const launchPath = '/plan?lat=25.69&lon=32.64&time=2027-08-02T10:05:18.000Z';

    await renderApp({ services: { notifications: createFakeNotifications({ launchPath }) } });

    expect(usePinStore.getState().primary).toEqual({ lat: 25.69, lon: 32.64 });
    expect(useTimeStore.getState().selectedTimeMs).toBe(Date.parse('2027-08-02T10:05:18Z'));
  });

  it('notifies at the sunrise that Details shows when an observer height is set', async () => {
    const { services } = await renderApp({ now: BEFORE_SUNRISE });
    act(() => updateSettings({ observerHeightM: 500 }));
    await openDetails();

    await setReminder('Sunrise', 'At the time');

    const [{ triggerTimeMs }] = services.notifications.getPending();
    const londonTime = new Date(triggerTimeMs + 3_600_000).toISOString().slice(11, 16);
    // From the ground the sun rises at 04:43.
    expect(londonTime).toMatch(/^04:3\d$/);
    expect(
      within(getDetails().getByRole('button', { name: 'Sunrise' })).getByText(londonTime),
    ).toBeOnTheScreen();
  });

  it('sets a golden hour reminder from Details', async () => {
    const { services } = await renderApp();
    await openDetails();

    await setReminder('Evening golden hour', '1 h before');

    expect(services.notifications.getPending()).toMatchObject([{ title: 'Evening golden hour in 1 h' }]);
  });
});

describe('a reminder at a saved location', () => {
  const DRAFT = { name: 'Bridge', lat: 51.5, lon: -0.13, notes: '', isHome: false };

  const setUpReminder = async () => {
    const { services } = await renderApp({ now: BEFORE_SUNRISE });
    const location = await act(() => saveLocation(services, DRAFT));
    await openDetails();
    await setReminder('Sunrise', '30 min before');
    return { services, location, notification: services.notifications.getPending()[0] };
  };

  it('follows an edit', async () => {
    const { services, location, notification } = await setUpReminder();

    await act(() => updateLocation(services, location, { ...DRAFT, name: 'Hill', lon: -2.63 }));
    await advanceTime();

    // 2.5° of longitude delays the sunrise by 10 minutes.
    expect(services.notifications.getPending()).toMatchObject([
      { triggerTimeMs: notification.triggerTimeMs + 600_000, body: expect.stringContaining('Hill') },
    ]);
  });

  it('is cancelled with the location', async () => {
    const { services, location } = await setUpReminder();

    await act(() => deleteLocation(services, location));
    await navigate('/events');
    await press('Reminders', 'tab');

    expect(services.notifications.getPending()).toEqual([]);
    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  });

  it('returns when the deletion is undone', async () => {
    const { services, location, notification } = await setUpReminder();
    await act(() => deleteLocation(services, location));

    await press('Undo');

    expect(services.notifications.getPending()).toEqual([notification]);
  });
});
