import type { BaseStyleId, MapService } from '@/services/map.service';

export const createSampleMapService = (standInUrl: string): MapService => {
  const getStyleUrl = (styleId: BaseStyleId): string => `${standInUrl}/sample-map/styles/${styleId}`;
  return {
    styleUrls: {
      streets: getStyleUrl('streets'),
      satellite: getStyleUrl('satellite'),
      hybrid: getStyleUrl('hybrid'),
      light: getStyleUrl('light'),
      outdoors: getStyleUrl('outdoors'),
      dark: getStyleUrl('dark'),
    },
    // The web map then uses the renderer that needs no token.
    loadWebRenderer: null,
  };
};
