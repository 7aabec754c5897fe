import { useRef } from 'react';

import { useLatestCallback } from './use-latest-callback';

/**
 * Returns a stable function that calls `callback` at most once a frame, and always with the last arguments.
 * A gesture posts its updates from the UI thread, so they would queue up behind a slow render.
 */
export const useFrameThrottle = <Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
): ((...args: Arguments) => void) => {
  const callLatest = useLatestCallback(callback);
  const frameRef = useRef<{ pendingArgs: Arguments | null } | null>(null);

  const callAndWait = (args: Arguments): void => {
    const frame: { pendingArgs: Arguments | null } = { pendingArgs: null };
    frameRef.current = frame;
    requestAnimationFrame(() => {
      frameRef.current = null;
      if (frame.pendingArgs) callAndWait(frame.pendingArgs);
    });
    callLatest(...args);
  };

  return useLatestCallback((...args) => {
    if (frameRef.current) frameRef.current.pendingArgs = args;
    else callAndWait(args);
  });
};
