import reference from '../../../test/fixtures/eclipses.json';
import { createObserver } from '../../../test/support/astronomy';
import { computePosition } from '../astronomy/position';
import { normalizeSignedDeg, toDegrees, toRadians } from '../math/angles';
import { listEclipses } from './catalog';
import { computeVisibleDurationMs } from './circumstances';
import { computeLocalCircumstances } from './local-circumstances';

const SITES = reference.eclipses.flatMap(({ date, sites }) => sites.map((site) => ({ date, ...site })));
const VISIBLE_SITES = SITES.filter(({ visible }) => visible);
const TOLERANCES_MS = {
  c1: 4000,
  c2: 4000,
  maximum: 20_000,
  c3: 4000,
  c4: 4000,
  sunrise: 4000,
  sunset: 4000,
};

const computeForSite = ({ date, latitude: lat, longitude: lon }) =>
  computeLocalCircumstances(date, { lat, lon });

it.each(VISIBLE_SITES)('matches the reference on $date at "$label"', (site) => {
  const circumstances = computeForSite(site);

  expect(circumstances.eclipseType).toBe(site.kind);
  expect(Math.abs(circumstances.visibleObscurationFraction - site.visibleObscuration)).toBeLessThan(0.003);
  expect(circumstances.c1.sunAltitudeDeg).toBeCloseTo(site.c1.sunAltitude, 1);
  for (const [name, toleranceMs] of Object.entries(TOLERANCES_MS)) {
    expect(circumstances[name] === null).toBe(site[name] === null);
    if (site[name])
      expect(Math.abs(circumstances[name].timeMs - Date.parse(site[name].time))).toBeLessThan(toleranceMs);
  }
});

it.each(SITES.filter(({ visible }) => !visible))('returns null on $date at "$label"', (site) => {
  expect(computeForSite(site)).toBeNull();
});

it.each(VISIBLE_SITES.filter(({ label }) => label === 'partial'))(
  'places the moon at first contact as the ephemeris does on $date',
  (site) => {
    const { c1 } = computeForSite(site);
    const observer = createObserver(site.latitude, site.longitude, { refraction: false });
    const [sun, moon] = ['sun', 'moon'].map((body) => computePosition(body, observer, c1.timeMs));
    const leftDeg =
      normalizeSignedDeg(sun.azimuthDeg - moon.azimuthDeg) * Math.cos(toRadians(sun.altitudeDeg));
    const expectedRad = Math.atan2(leftDeg, moon.altitudeDeg - sun.altitudeDeg);

    expect(Math.abs(normalizeSignedDeg(toDegrees(c1.moonAngleRad - expectedRad)))).toBeLessThan(1.5);
    expect(c1.sunAzimuthDeg).toBeCloseTo(sun.azimuthDeg, 1);
  },
);

it('finds the low partial eclipse at Murmansk on 2037-01-16', () => {
  const circumstances = computeLocalCircumstances('2037-01-16', { lat: 68.97, lon: 33.075 });

  expect(circumstances.visibleType).toBe('partial');
  expect(circumstances.visibleObscurationFraction).toBeGreaterThan(0.5);
});

it('finds an eclipse whose first and last contacts are both below the horizon', () => {
  const circumstances = computeLocalCircumstances('2037-01-16', { lat: 69.7, lon: 33.075 });
  const { c1, c4, sunrise, sunset } = circumstances;

  expect(computeVisibleDurationMs(circumstances, c1, c4)).toBeCloseTo(sunset.timeMs - sunrise.timeMs, 0);
});

it('reports a partial eclipse where the sun sets before totality', () => {
  expect(computeLocalCircumstances('2026-08-12', { lat: 37.7, lon: 8.5 })).toMatchObject({
    eclipseType: 'total',
    visibleType: 'partial',
  });
});

it('rejects a date without an eclipse', () => {
  expect(() => computeLocalCircumstances('2027-08-03', { lat: 0, lon: 0 })).toThrow('"2027-08-03" is not in');
});

it('lists an eclipse in every season from 12 August 2026 to 2060', () => {
  const eclipses = listEclipses();
  const gapsDays = eclipses
    .slice(1)
    .map(({ greatestTimeMs }, index) => (greatestTimeMs - eclipses[index].greatestTimeMs) / 86_400_000);

  expect([eclipses[0].id, eclipses.at(-1).id]).toEqual(['2026-08-12', '2060-10-24']);
  expect(Math.max(...gapsDays)).toBeLessThan(180);
});
