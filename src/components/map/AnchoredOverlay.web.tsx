import { type ReactElement, useLayoutEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';

import { type AnchoredOverlayProps, CENTER_ANCHOR } from './map-props';
import { useWebMap } from './web-map-context';

const Z_INDEXES = { none: '0', press: '1', drag: '2' };

const createMarkerElement = (interaction: AnchoredOverlayProps['interaction']): HTMLElement => {
  const element = document.createElement('div');
  Object.assign(element.style, { width: '0', height: '0', zIndex: Z_INDEXES[interaction] });
  // The renderer would otherwise announce every marker as an image or a button.
  element.setAttribute('role', 'group');
  element.setAttribute('aria-label', '');
  if (interaction === 'drag') {
    for (const eventType of ['mousedown', 'touchstart'])
      element.addEventListener(eventType, (event) => event.stopPropagation());
  }
  return element;
};

export const AnchoredOverlay = ({
  coordinates: { lat, lon },
  anchor = CENTER_ANCHOR,
  interaction,
  children,
}: AnchoredOverlayProps): ReactElement => {
  const { map, renderer } = useWebMap();
  const marker = useMemo(
    () => new renderer.Marker({ element: createMarkerElement(interaction) }),
    [renderer, interaction],
  );

  useLayoutEffect(() => void marker.setLngLat([lon, lat]), [marker, lat, lon]);
  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  return createPortal(
    <div
      style={{
        display: 'flex',
        width: 'max-content',
        transform: `translate(${-100 * anchor.x}%, ${-100 * anchor.y}%)`,
        pointerEvents: interaction === 'none' ? 'none' : 'auto',
      }}
    >
      {children}
    </div>,
    marker.getElement(),
  );
};
