import { createEmitter } from './emitter';

const IOS_PENDING_LIMIT = 64;

/** Rejects a past trigger and drops notifications beyond the limit, as iOS does. */
export const createFakeNotifications = ({ isAllowed = true, launchPath = null } = {}) => {
  const pending = new Map();
  const taps = createEmitter();
  const service = {
    isAllowed,
    requestExactAlarms: null,
    hasPermission: async () => service.isAllowed,
    requestPermission: async () => service.isAllowed,
    getPending: () => [...pending.values()].filter(({ triggerTimeMs }) => triggerTimeMs > Date.now()),
    listPending: async () => service.getPending(),
    schedule: jest.fn(async (notification) => {
      if (notification.triggerTimeMs <= Date.now()) throw new RangeError('triggerTimeMs is in the past.');
      if (service.getPending().length < IOS_PENDING_LIMIT) pending.set(notification.id, notification);
    }),
    cancel: async (id) => void pending.delete(id),
    subscribeToTaps: (listener) => {
      if (launchPath) listener(launchPath);
      return taps.subscribe(listener);
    },
    tap: ({ path }) => taps.emit(path),
  };
  return service;
};
