import { screen } from '@testing-library/react-native';

import { SkyCanvas } from '@/components/sky/SkyCanvas';
import { getSkyCatalog } from '@/domain/sky/sky-catalog';
import { layOutCatalog } from '@/domain/sky/sky-layout';

/** Returns what the topmost sky canvas would draw now. */
export const getSky = () => {
  const { camera, state, guides, showsStars } = screen.UNSAFE_getAllByType(SkyCanvas).at(-1).props;
  return { camera: camera.get(), state: state.get(), guides, showsStars };
};

export const findSkyLabelPoint = (name) => {
  const { camera, state } = getSky();
  return layOutCatalog(getSkyCatalog(), state.axes, camera).labels.find((label) => label.name === name)
    ?.point;
};
