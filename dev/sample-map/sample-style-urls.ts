import type { BaseStyleId } from '@/services/map.service';

export const getSampleStyleUrls = (standInUrl: string): Record<BaseStyleId, string> => {
  const getStyleUrl = (styleId: BaseStyleId): string => `${standInUrl}/sample-map/styles/${styleId}`;
  return {
    streets: getStyleUrl('streets'),
    satellite: getStyleUrl('satellite'),
    hybrid: getStyleUrl('hybrid'),
    light: getStyleUrl('light'),
    outdoors: getStyleUrl('outdoors'),
    dark: getStyleUrl('dark'),
  };
};
