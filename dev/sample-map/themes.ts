import type { BaseStyleId } from '@/services/map.service';

export type Rgb = [red: number, green: number, blue: number];

export interface SampleTheme {
  worldImage: 'relief' | 'marble';
  worldBrightness: number;
  worldSaturation: number;
  /** Colours at 1,000 m, 2,000 m and so on up to 6,000 m. */
  elevationColors: Rgb[];
  /** 0 leaves slopes unshaded, and 1 makes a slope that faces away from the light black. */
  shadeStrength: number;
  contourColor: Rgb;
  contourOpacity: number;
  land: string;
  water: string;
  park: string;
  building: string;
  /** Null draws no roads. */
  road: string | null;
  /** Null draws no names. */
  label: { text: string; halo: string } | null;
}

const SATELLITE: SampleTheme = {
  worldImage: 'marble',
  worldBrightness: 1,
  worldSaturation: 0,
  elevationColors: [
    [72, 88, 48],
    [44, 70, 38],
    [34, 56, 36],
    [116, 98, 68],
    [150, 140, 130],
    [250, 252, 255],
  ],
  shadeStrength: 0.85,
  contourColor: [0, 0, 0],
  contourOpacity: 0,
  land: '#454a36',
  water: '#12303f',
  park: '#2a4226',
  building: '#8b857a',
  road: null,
  label: null,
};

export const SAMPLE_THEMES: Record<BaseStyleId, SampleTheme> = {
  streets: {
    worldImage: 'relief',
    worldBrightness: 0.5,
    worldSaturation: 0.25,
    elevationColors: [
      [50, 86, 58],
      [54, 94, 60],
      [70, 106, 70],
      [128, 124, 102],
      [160, 156, 150],
      [208, 210, 214],
    ],
    shadeStrength: 0.82,
    contourColor: [20, 24, 18],
    contourOpacity: 0.24,
    land: '#48553f',
    water: '#35607f',
    park: '#3d6b43',
    building: '#6e7262',
    road: '#b9b7a2',
    label: { text: '#f4f4ee', halo: '#20261e' },
  },
  satellite: SATELLITE,
  hybrid: { ...SATELLITE, road: '#e3cf96', label: { text: '#ffffff', halo: '#141414' } },
  light: {
    worldImage: 'relief',
    worldBrightness: 0.85,
    worldSaturation: -0.9,
    elevationColors: [
      [176, 178, 176],
      [184, 186, 184],
      [192, 193, 192],
      [200, 200, 200],
      [210, 210, 212],
      [226, 226, 230],
    ],
    shadeStrength: 0.6,
    contourColor: [0, 0, 0],
    contourOpacity: 0,
    land: '#b4b5b3',
    water: '#7f98a8',
    park: '#9fae9c',
    building: '#9b9b99',
    road: '#f2f2f2',
    label: { text: '#222222', halo: '#e4e4e4' },
  },
  outdoors: {
    worldImage: 'relief',
    worldBrightness: 0.9,
    worldSaturation: 0.2,
    elevationColors: [
      [140, 180, 120],
      [146, 184, 122],
      [166, 192, 132],
      [208, 198, 152],
      [212, 200, 180],
      [234, 238, 242],
    ],
    shadeStrength: 0.4,
    contourColor: [122, 76, 30],
    contourOpacity: 0.55,
    land: '#b3bf94',
    water: '#62a5d2',
    park: '#86b574',
    building: '#a89f88',
    road: '#fff6dc',
    label: { text: '#33291a', halo: '#f0ecd8' },
  },
  dark: {
    worldImage: 'relief',
    worldBrightness: 0.17,
    worldSaturation: -0.6,
    elevationColors: [
      [18, 23, 32],
      [20, 26, 36],
      [24, 30, 42],
      [33, 35, 52],
      [41, 42, 62],
      [54, 56, 80],
    ],
    shadeStrength: 0.75,
    contourColor: [4, 5, 10],
    contourOpacity: 0.25,
    land: '#161a26',
    water: '#0b1426',
    park: '#15231f',
    building: '#242838',
    road: '#3f455c',
    label: { text: '#9aa1b8', halo: '#0a0c14' },
  },
};
