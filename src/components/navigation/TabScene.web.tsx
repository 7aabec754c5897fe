import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { Freeze } from 'react-freeze';

import type { TabSceneProps } from './TabScene';

/**
 * Stops a tab from rendering while another tab or screen hides it. The navigator ignores `freezeOnBlur` on the web,
 * where a hidden list measures its rows as empty and would render all of them.
 */
export const TabScene = ({ children }: TabSceneProps): ReactElement => {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(true);
  // The delay lets the tab commit the updates that came with leaving it, such as a closing sheet.
  useEffect(() => {
    const timer = setTimeout(() => setWasFocused(isFocused));
    return () => clearTimeout(timer);
  }, [isFocused]);
  return <Freeze freeze={!isFocused && !wasFocused}>{children}</Freeze>;
};
