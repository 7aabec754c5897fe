/** Every position is a J2000 right ascension and a declination in degrees, in a flat list. */
export interface SkyCatalogFile {
  /** Right ascension, declination and visual magnitude of each star. */
  stars: number[];
  /** The two ends of each line in a constellation or an asterism. */
  figureLines: number[];
  /** In order of precedence where labels collide. */
  labels: CatalogLabel[];
}

export interface CatalogLabel {
  name: string;
  kind: 'poleStar' | 'star' | 'figure';
  rightAscensionDeg: number;
  declinationDeg: number;
}
