import type { ReactElement } from 'react';

export interface TabSceneProps {
  children: ReactElement;
}

/** On a phone, the navigator's `freezeOnBlur` stops a background tab from rendering. See TabScene.web.tsx. */
export const TabScene = ({ children }: TabSceneProps): ReactElement => children;
