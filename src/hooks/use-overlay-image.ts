import { useEffect, useState } from 'react';

import { type Job, runInSlices } from '@/domain/jobs/job';
import type { BoundingBox } from '@/domain/types';
import type { RgbaImage } from '@/services/rgba-image';

import { useServices } from './use-services';

export interface OverlayImage extends RgbaImage {
  bounds: BoundingBox;
}

export type OverlayRenderer = () => Job<OverlayImage, unknown>;

interface RenderedOverlay {
  render: OverlayRenderer;
  /** Null when rendering failed. */
  source: { uri: string; bounds: BoundingBox } | null;
}

/** The map reads an image asynchronously, so a replaced one is kept for this long. */
const RELEASE_DELAY_MS = 2000;

/**
 * Runs `render` in slices and returns the image's URI and bounds for RasterOverlay. Memoize `render`.
 * A render in progress is finished before the newest one starts, so the overlay keeps updating during a scrub.
 */
export const useOverlayImage = (
  render: OverlayRenderer,
): Pick<RenderedOverlay, 'source'> & { hasFailed: boolean } => {
  const { overlayImages } = useServices();
  const [activeRender, setActiveRender] = useState(() => render);
  const [rendered, setRendered] = useState<RenderedOverlay | null>(null);
  if (rendered?.render === activeRender && render !== activeRender) setActiveRender(() => render);

  useEffect(() => {
    const controller = new AbortController();
    const renderImage = async (): Promise<void> => {
      const image = await runInSlices(activeRender(), controller.signal);
      const uri = await overlayImages.createUri(image);
      if (controller.signal.aborted) overlayImages.releaseUri(uri);
      else setRendered({ render: activeRender, source: { uri, bounds: image.bounds } });
    };
    renderImage().catch(
      () => !controller.signal.aborted && setRendered({ render: activeRender, source: null }),
    );
    return () => controller.abort();
  }, [overlayImages, activeRender]);

  const uri = rendered?.source?.uri;
  useEffect(
    () => () => {
      if (uri) setTimeout(() => overlayImages.releaseUri(uri), RELEASE_DELAY_MS);
    },
    [overlayImages, uri],
  );

  return { source: rendered?.source ?? null, hasFailed: rendered?.source === null };
};
