import { type ReactElement, useEffect, useState } from 'react';
import { Freeze } from 'react-freeze';

import type { TabSceneProps } from './TabScene';

/** Stops a background tab from rendering, because the navigator ignores `freezeOnBlur` on the web. */
export const TabScene = ({ isActive, children }: TabSceneProps): ReactElement => {
  const [wasActive, setWasActive] = useState(true);
  // The delay lets the tab commit the updates that came with leaving it, such as a closing sheet.
  useEffect(() => {
    const timer = setTimeout(() => setWasActive(isActive));
    return () => clearTimeout(timer);
  }, [isActive]);
  return <Freeze freeze={!isActive && !wasActive}>{children}</Freeze>;
};
