import type { Coordinates } from '../types';

export interface Town extends Coordinates {
  name: string;
}

/** Towns are stored as text, so a cell costs nothing until a lookup decodes it. */
export interface TownTable {
  townsByCell: Record<string, string>;
  largestTownByTimeZone: Record<string, string>;
}

/** Identifies a cell of one degree by one degree. */
export const getCellKey = ({ lat, lon }: Coordinates): string => `${Math.floor(lat)},${Math.floor(lon)}`;

export const encodeTowns = (towns: Town[]): string =>
  towns.map(({ name, lat, lon }) => [name, lat.toFixed(2), lon.toFixed(2)].join('|')).join('\n');

export const decodeTowns = (encodedTowns: string | undefined): Town[] =>
  (encodedTowns?.split('\n') ?? []).map((encodedTown) => {
    const [name, lat, lon] = encodedTown.split('|');
    return { name: name!, lat: Number(lat), lon: Number(lon) };
  });
