import { createEmitter } from './emitter';

export const createFakeConnectivity = (isInitiallyOnline = true) => {
  const emitter = createEmitter();
  let isOnline = isInitiallyOnline;
  return {
    checkIsOnline: async () => isOnline,
    subscribe: emitter.subscribe,
    setOnline: (value) => emitter.emit((isOnline = value)),
  };
};
