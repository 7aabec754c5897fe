import reference from '../../../test/fixtures/eclipses.json';
import { createObserver } from '../../../test/support/astronomy';
import { computeBodyEvents } from '../astronomy/body-events';
import { getLocalDayRange } from '../time/local-day';
import { planSchedule } from './plan-schedule';
import { resolveReminder } from './resolve-reminder';

const createNotification = (triggerTimeMs, overrides = {}) => ({
  id: String(triggerTimeMs),
  triggerTimeMs,
  title: 'Sunrise',
  body: '',
  path: '/',
  ...overrides,
});

describe('planSchedule', () => {
  it('schedules the nearest 60', () => {
    const expected = Array.from({ length: 100 }, (_value, index) => createNotification(100 - index));

    expect(planSchedule(expected, [], 0).notificationsToSchedule).toEqual(expected.slice(40).reverse());
  });

  it('cancels the farthest to make room for a nearer one', () => {
    const pending = Array.from({ length: 60 }, (_value, index) => createNotification(10 + index));

    expect(planSchedule([...pending, createNotification(5)], pending, 0)).toEqual({
      idsToCancel: ['69'],
      notificationsToSchedule: [createNotification(5)],
    });
  });

  it('replaces a notification whose text changed', () => {
    const renamed = createNotification(5, { body: 'Ridge' });

    expect(planSchedule([renamed], [createNotification(5)], 0)).toEqual({
      idsToCancel: ['5'],
      notificationsToSchedule: [renamed],
    });
  });

  it('keeps a due notification that the system has not delivered yet', () => {
    expect(planSchedule([createNotification(5)], [createNotification(5)], 6).idsToCancel).toEqual([]);
  });

  it('does not repeat a delivered notification', () => {
    expect(planSchedule([createNotification(5)], [], 6).notificationsToSchedule).toEqual([]);
  });
});

describe('resolveReminder', () => {
  const SETTINGS = { heightAboveGroundM: 0, refraction: true };
  const SUNRISE = {
    eventType: 'rise',
    eventKind: 'sunRise',
    eventTime: '2027-06-21T03:43:06.549Z',
    locationId: 'ridge',
    observer: createObserver(51.5, -0.13),
    placeName: 'London',
    timeZoneId: 'Europe/London',
  };
  const resolveAt = (lat, lon, stored = SUNRISE) =>
    resolveReminder(stored, [{ id: 'ridge', name: 'Ridge', lat, lon }], SETTINGS);

  it('keeps the calendar date when the location moves to another zone', () => {
    const day = getLocalDayRange('2027-06-21', 'Pacific/Auckland');
    const [sunrise] = computeBodyEvents('sun', createObserver(-36.85, 174.76), day).rises;

    expect(Math.abs(resolveAt(-36.85, 174.76).timeMs - sunrise.timeMs)).toBeLessThan(1000);
  });

  it('pauses when the event does not happen at the new location', () => {
    expect(resolveAt(78.22, 15.63).occurs).toBe(false);
  });

  describe('for an eclipse', () => {
    const { sites } = reference.eclipses.find(({ date }) => date === '2027-08-02');
    const createReminder = (eventKind) => ({
      ...SUNRISE,
      eventType: 'eclipse',
      eventKind,
      eventTime: '2027-08-02T09:00:00Z',
    });

    it.each([
      ['eclipse', 'maximum', ({ kind }) => kind === 'total'],
      ['eclipseStart', 'c1', ({ kind }) => kind === 'total'],
      ['eclipseStart', 'sunrise', ({ sunrise }) => sunrise],
    ])('moves an %s reminder to %s at the new location', (eventKind, contactName, isSite) => {
      const site = sites.find(isSite);
      const { timeMs } = resolveAt(site.latitude, site.longitude, createReminder(eventKind));

      expect(Math.abs(timeMs - Date.parse(site[contactName].time))).toBeLessThan(20_000);
    });

    it('pauses a reminder for the start where the eclipse is not visible', () => {
      expect(resolveAt(-33.87, 151.21, createReminder('eclipseStart')).occurs).toBe(false);
    });
  });

  it('returns null when the location is deleted', () => {
    expect(resolveReminder(SUNRISE, [], SETTINGS)).toBeNull();
  });
});
