import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { type ComponentType, type ReactElement, useMemo } from 'react';

import type { OverlayLayer, VectorOverlayProps } from './map-props';

const LAYER_COMPONENTS = { circle: CircleLayer, fill: FillLayer, line: LineLayer, symbol: SymbolLayer };

/** The native layers take one style object, with "line-color" spelled "lineColor". */
const toNativeStyle = ({ paint, layout }: OverlayLayer): object =>
  Object.fromEntries(
    Object.entries({ ...paint, ...layout }).map(([name, value]) => [
      name.replace(/-(\w)/g, (_match, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );

const renderLayer = (layer: OverlayLayer): ReactElement => {
  const Layer = LAYER_COMPONENTS[layer.type] as ComponentType<{
    id: string;
    filter?: unknown;
    style: object;
  }>;
  return <Layer key={layer.id} id={layer.id} filter={layer.filter} style={toNativeStyle(layer)} />;
};

export const VectorOverlay = ({ id, data, layers, onPressFeature }: VectorOverlayProps): ReactElement => {
  const layerElements = useMemo(() => layers.map(renderLayer), [layers]);
  return (
    <ShapeSource
      id={id}
      shape={data}
      onPress={onPressFeature && (({ features: [feature] }) => feature && onPressFeature(feature))}
    >
      {layerElements}
    </ShapeSource>
  );
};
