import { createEmitter } from './emitter';

export const createFakePosition = (result = { fix: { lat: 46.02, lon: 7.75, accuracyM: 12 } }) => {
  const fixes = createEmitter();
  const checkPermission = async () => result.failure !== 'permissionDenied';
  return {
    fixes,
    checkPermission,
    requestPermission: jest.fn(checkPermission),
    requestFix: jest.fn(async () => result),
    watchFixes: async (listener) => fixes.subscribe(listener),
  };
};

export const createFakeCompass = (hasMagnetometer = true) => {
  const headings = createEmitter();
  return {
    headings,
    checkHasMagnetometer: async () => hasMagnetometer,
    watchMagneticHeading: async (listener) => headings.subscribe(listener),
  };
};
