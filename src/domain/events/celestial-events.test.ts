import reference from '../../../test/fixtures/celestial-events.json';
import { createCalendar } from './calendar';
import { findApsides, findMoonQuarters, findSeasons } from './celestial-events';

const RANGE = { startMs: Date.parse(reference.start), endMs: Date.parse(reference.end) };
const LONDON = { timeZoneId: 'Europe/London', pin: { lat: 51.5, lon: -0.13 } };

it.each([
  ['moonQuarters', findMoonQuarters, 60_000],
  ['seasons', findSeasons, 60_000],
  ['apsides', findApsides, 300_000],
])('finds the reference %s within their tolerance', (name, findEvents, toleranceMs) => {
  const events = findEvents(RANGE);

  expect(events.map(({ kind }) => kind)).toEqual(reference[name].map(({ kind }) => kind));
  const errorsMs = events.map(({ timeMs }, index) =>
    Math.abs(timeMs - Date.parse(reference[name][index].time)),
  );
  expect(Math.max(...errorsMs)).toBeLessThan(toleranceMs);
});

it('gives the distance of each apsis within 25 km', () => {
  const errorsKm = findApsides(RANGE).map(({ distanceKm }, index) =>
    Math.abs(distanceKm - reference.apsides[index].distanceKm),
  );

  expect(Math.max(...errorsKm)).toBeLessThan(25);
});

describe('createCalendar', () => {
  it('lists each quarter once across month boundaries', () => {
    const months = createCalendar({ ...LONDON, firstDate: '2027-01-01', groups: ['phases'] })(24);

    expect(months.flatMap(({ events }) => events)).toHaveLength(reference.moonQuarters.length);
  });

  it('puts an event in the month of the pin’s zone', () => {
    // The new moon of 31 August 2027 at 17:41 UTC is on 1 September in Auckland.
    const query = { ...LONDON, timeZoneId: 'Pacific/Auckland', firstDate: '2027-09-01', groups: ['phases'] };

    const [{ events }] = createCalendar(query)(1);

    expect(new Date(events[0].timeMs).toISOString()).toMatch(/^2027-08-31T17/);
  });

  it('skips months without a selected event', () => {
    const months = createCalendar({ ...LONDON, firstDate: '2027-01-01', groups: ['eclipses'] })(2);

    expect(months.map(({ events }) => events[0].eclipse.id)).toEqual(['2027-02-06', '2027-08-02']);
  });

  it('ends with the eclipse catalog', () => {
    expect(createCalendar({ ...LONDON, firstDate: '2060-11-01', groups: ['phases'] })(5)).toHaveLength(2);
  });
});
