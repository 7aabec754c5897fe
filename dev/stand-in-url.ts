import Constants from 'expo-constants';

import { getStandInPort } from './ports';

/** A phone reaches the computer through the bundler's host. A browser has it in its address bar. */
export const getStandInUrl = (): string => {
  const [hostname, bundlerPort] = (Constants.expoConfig?.hostUri ?? window.location.host).split(':');
  return `http://${hostname}:${getStandInPort(Number(bundlerPort))}`;
};
