import { createEmitter } from './emitter';

export const createFakeDevice = (overrides = {}) => {
  const foreground = createEmitter();
  return {
    uses24HourClock: true,
    timeZoneId: 'Europe/London',
    preferredUnits: 'metric',
    playSelectionHaptic: jest.fn(),
    openSystemSettings: jest.fn(async () => undefined),
    subscribeToForeground: foreground.subscribe,
    setForeground: foreground.emit,
    ...overrides,
  };
};
