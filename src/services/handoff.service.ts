import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';

import type { Coordinates } from '@/domain/types';

/** Hands text and positions to other apps. Each call rejects when it fails. */
export interface HandoffService {
  copyText: (text: string) => Promise<void>;
  openInMaps: (coordinates: Coordinates, name: string) => Promise<void>;
  /** Opens the system share sheet. Null on the web. */
  shareText: ((text: string) => Promise<void>) | null;
}

const createMapsUrl = ({ lat, lon }: Coordinates, name: string): string => {
  const [latText, lonText] = [lat.toFixed(6), lon.toFixed(6)];
  const position = `${latText},${lonText}`;
  // Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return Platform.select({
    ios: `https://maps.apple.com/?ll=${position}&q=${label}`,
    android: `geo:${position}?q=${position}(${label})`,
    default: `https://www.openstreetmap.org/?mlat=${latText}&mlon=${lonText}#map=15/${latText}/${lonText}`,
  });
};

export const createHandoffService = (): HandoffService => ({
  copyText: async (text) => {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
  },
  openInMaps: async (coordinates, name) => {
    await Linking.openURL(createMapsUrl(coordinates, name));
  },
  shareText: Platform.select({
    native: async (message: string) => void (await Share.share({ message })),
    default: null,
  }),
});
