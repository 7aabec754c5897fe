import { computeSeparationArcsec } from '../../../test/support/astronomy';
import { createLocalSurface, createTile, runQueryOnTiles } from '../../../test/support/terrain';
import { computePosition } from '../astronomy/position';
import { runToCompletion } from '../jobs/job';
import { computeSubjectTopPosition, createLineOfSightQuery } from '../terrain/line-of-sight';
import { getTileKey } from '../terrain/tiles';
import { getLocalDayRange } from '../time/local-day';
import { computeLevelTrack } from './observer-track';
import { createTerrainTrackQuery, createTrackEstimateQuery } from './terrain-track';

const TOWER = { lat: 51.5, lon: -0.1, heightAboveGroundM: 150 };
const MAX_SEPARATION_ARCSEC = 0.02 * 3600;

const createRequest = (overrides = {}) => ({
  body: 'moon',
  subject: TOWER,
  camera: { heightAboveGroundM: 1.5, refraction: true },
  range: getLocalDayRange('2027-03-21', 'Europe/London'),
  ...overrides,
});

describe('computeLevelTrack', () => {
  it.each([
    ['the moon', {}],
    ['the sun', { body: 'sun' }],
    ['the airless moon', { camera: { heightAboveGroundM: 20, refraction: false } }],
    [
      'the midnight sun',
      {
        body: 'sun',
        subject: { ...TOWER, lat: 78, lon: 179.99 },
        range: getLocalDayRange('2027-04-25', 'Etc/GMT'),
      },
    ],
  ])('puts %s within 0.02° of the top from every point', (_title, overrides) => {
    const { body, subject, camera, range } = createRequest(overrides);
    const separationsArcsec = runToCompletion(computeLevelTrack({ body, subject, camera, range }))
      .flat()
      .map((point) => {
        const observer = { ...point, ...camera };
        return computeSeparationArcsec(
          computePosition(body, observer, point.timeMs),
          computeSubjectTopPosition(observer, subject, 0, 0),
        );
      });
    expect(separationsArcsec.length).toBeGreaterThan(50);
    expect(Math.max(...separationsArcsec)).toBeLessThan(MAX_SEPARATION_ARCSEC);
  });

  it('gives the sun a size of 1/107 of the distance, and half of that as leeway', () => {
    const [[{ distanceM, discSizeM, leewayM }]] = runToCompletion(
      computeLevelTrack(createRequest({ body: 'sun' })),
    );
    expect([distanceM / discSizeM, discSizeM / leewayM]).toEqual([expect.closeTo(107, 0), 2]);
  });

  it('is empty for a subject with no height', () => {
    const request = createRequest({ subject: { ...TOWER, heightAboveGroundM: 0 } });
    expect(runToCompletion(computeLevelTrack(request))).toEqual([]);
  });
});

describe('the track on terrain', () => {
  const createQueryRunner = (getElevationM) => {
    const surface = createLocalSurface(TOWER, getElevationM);
    const tiles = new Map();
    const getTile = (address) => {
      if (!tiles.has(getTileKey(address))) tiles.set(getTileKey(address), createTile(surface, address));
      return tiles.get(getTileKey(address));
    };
    return (query) => runQueryOnTiles(query, getTile);
  };
  const computePoints = (runQuery, request) =>
    runQuery(createTerrainTrackQuery(request, runQuery(createTrackEstimateQuery(request)))).flat();

  describe('over rolling hills', () => {
    const runQuery = createQueryRunner(
      (eastM, northM) => 300 + 60 * Math.cos(eastM / 500) * Math.cos(northM / 700),
    );
    const request = createRequest();
    const views = computePoints(runQuery, request).map((point) => {
      const observer = { ...point, ...request.camera };
      return {
        ...runQuery(createLineOfSightQuery(observer, TOWER)),
        moon: computePosition('moon', observer, point.timeMs),
      };
    });

    it('puts the moon within 0.02° of the top from every point', () => {
      expect(views.length).toBeGreaterThan(50);
      expect(Math.max(...views.map(({ moon, top }) => computeSeparationArcsec(moon, top)))).toBeLessThan(
        MAX_SEPARATION_ARCSEC,
      );
    });

    it('has a clear view of the top from every point', () => {
      expect(views.filter(({ obstruction }) => obstruction)).toEqual([]);
    });
  });

  it('leaves out the time when a wall behind the subject hides the sun', () => {
    // From the top, the wall 2 km to the east is atan(850 / 2000) = 23° high, and 18° high toward azimuth 130°.
    const runQuery = createQueryRunner((eastM) => (eastM > 2000 ? 1000 : 0));
    const request = createRequest({ body: 'sun' });
    const [first] = computePoints(runQuery, request);
    expect(computePosition('sun', { ...first, ...request.camera }, first.timeMs).altitudeDeg).toBeGreaterThan(
      18,
    );
  });
});
