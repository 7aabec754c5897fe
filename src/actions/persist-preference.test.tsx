import { createStore } from 'zustand';

import { persistPreference } from './persist-preference';

const startPersisting = (writePreference) => {
  jest.useFakeTimers();
  const store = createStore(() => ({ units: 'metric' }));
  const services = {
    preferenceRepository: { writePreference },
    device: { subscribeToForeground: () => () => undefined },
  };
  persistPreference(services, 'settings', store);
  return async (units) => {
    store.setState({ units });
    await jest.advanceTimersByTimeAsync(1000);
  };
};

it('writes a value that is restored while an earlier write is still queued', async () => {
  const writePreference = jest.fn(() => new Promise(() => undefined));
  const setUnits = startPersisting(writePreference);
  await setUnits('imperial');
  await setUnits('metric');
  expect(writePreference).toHaveBeenLastCalledWith('settings', { units: 'metric' });
});

it('writes the same value again after a failed write', async () => {
  const writePreference = jest.fn().mockRejectedValueOnce(new Error('SQLITE_FULL')).mockResolvedValue();
  const setUnits = startPersisting(writePreference);
  await setUnits('imperial');
  await setUnits('imperial');
  expect(writePreference).toHaveBeenCalledTimes(2);
});
