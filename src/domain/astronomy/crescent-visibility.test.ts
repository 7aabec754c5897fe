import reference from '../../../test/fixtures/crescent-visibility.json';
import { getLocalDayRange } from '../time/local-day';
import { computeCrescentVisibility } from './crescent-visibility';

describe('computeCrescentVisibility', () => {
  it.each(reference.cases)('rates $date at $latitude, $longitude as $code', (testCase) => {
    const range = getLocalDayRange(testCase.date, testCase.timeZoneId);

    const visibility = computeCrescentVisibility({ lat: testCase.latitude, lon: testCase.longitude }, range);

    expect(visibility).toMatchObject({ code: testCase.code, q: expect.closeTo(testCase.q, 2) });
  });

  it('gives no rating at full moon', () => {
    const range = getLocalDayRange('2027-01-22', 'Europe/London');

    expect(computeCrescentVisibility({ lat: 51.5, lon: -0.13 }, range)).toEqual({ status: 'notNewCrescent' });
  });
});
