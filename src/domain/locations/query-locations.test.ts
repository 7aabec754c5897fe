import { buildLocation } from '../../../test/builders/location';
import { filterLocations, findLocationAt, sortLocations } from './query-locations';

const ORIGIN = { lat: 0, lon: 179.9 };

const getSortedNames = (order, ...fields) =>
  sortLocations(fields.map(buildLocation), order, ORIGIN).map(({ name }) => name);

describe('filterLocations', () => {
  it.each([
    ['Große Föhre', 'GROSSE fohre'],
    ['Łąka pod Źródłem', 'zrodlem laka'],
    ['Penon', 'Peñón'],
    ['Ледяной грот', 'ЛЕДЯНОЙ'],
    ["Pedlar's Stack", 'pedlar’s'],
  ])('finds "%s" by "%s"', (name, query) => {
    expect(filterLocations([buildLocation({ name }), buildLocation()], query)).toMatchObject([{ name }]);
  });

  it('searches the notes', () => {
    expect(filterLocations([buildLocation({ notes: 'Low tide' }), buildLocation()], 'tide')).toHaveLength(1);
  });
});

describe('sortLocations', () => {
  it('sorts names without case or accents, and numbers by value', () => {
    const names = ['Zinal', 'spot 10', 'Spot 2', 'Écrins'].map((name) => ({ name }));
    expect(getSortedNames('name', ...names)).toEqual(['Écrins', 'Spot 2', 'spot 10', 'Zinal']);
  });

  it('sorts by distance across the antimeridian', () => {
    const fields = [
      { name: 'Far', lat: 0, lon: 179 },
      { name: 'Near', lat: 0, lon: -179.9 },
    ];
    expect(getSortedNames('distance', ...fields)).toEqual(['Near', 'Far']);
  });

  it('sorts the newest first', () => {
    const fields = [{ name: 'Old' }, { name: 'New', createdAt: '2027-02-01T00:00:00.000Z' }];
    expect(getSortedNames('date', ...fields)).toEqual(['New', 'Old']);
  });
});

describe('findLocationAt', () => {
  it('finds nothing 5 m away', () => {
    expect(findLocationAt([buildLocation({ lat: 0, lon: 0 })], { lat: 0, lon: 0.000045 }, null)).toBeNull();
  });

  it('prefers the selected one of two locations at one position', () => {
    const locations = [buildLocation(), buildLocation()];
    expect(findLocationAt(locations, locations[0], locations[1].id)).toBe(locations[1]);
  });
});
