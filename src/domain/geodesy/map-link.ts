const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`${NUMBER}(?:,[+ ]*|~)${NUMBER}(?![\d.])`;

/** Each captures a latitude, then a longitude. A link's marked place comes before the center of its view. */
const LINK_PATTERNS = [
  // Google Maps lists the selected place last.
  String.raw`^[^]*!3d${NUMBER}!4d${NUMBER}`,
  String.raw`[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  String.raw`[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  String.raw`/maps/(?:place|search)/${PAIR}`,
  String.raw`[?&](?:ll|center|cp)=${PAIR}`,
  String.raw`[?&]lat=${NUMBER}&(?:lon|lng)=${NUMBER}`,
  String.raw`/@${PAIR}`,
  String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`,
  // "geo:0,0?q=address" is Android's form for a search, not a position.
  String.raw`geo:(?!0,0\?)${PAIR}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Yandex writes the longitude first, under the parameter names that others use for the opposite order. */
const LONGITUDE_FIRST_HOST = /\byandex\./i;

export const isLink = (text: string): boolean => /:\/\/|\bgeo:|\w\.[a-z]{2,}\//i.test(text);

const decodeAsciiEscapes = (link: string): string =>
  link.replace(/%([2-7][\da-f])/gi, (_escape, hex: string) => String.fromCharCode(parseInt(hex, 16)));

/** Returns the position in a map link or geo URI as "lat; lon". A short link holds none. */
export const findLinkCoordinatesText = (link: string): string | null => {
  if (LONGITUDE_FIRST_HOST.test(link)) return null;
  const decodedLink = decodeAsciiEscapes(link);
  for (const pattern of LINK_PATTERNS) {
    const match = pattern.exec(decodedLink);
    if (match) return `${match[1]}; ${match[2]}`;
  }
  return null;
};
