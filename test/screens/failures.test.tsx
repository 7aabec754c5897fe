import { screen } from '@testing-library/react-native';

import * as dayPlan from '@/domain/astronomy/day-plan';
import { createStorage } from '@/storage/storage';

import { openTestConnection } from '../fakes/sqlite';
import { longPressMap } from '../support/map-screen';
import { advanceTime, press, renderApp } from '../support/render-app';

const renderWithUnreadableDatabase = () => {
  const openConnection = jest
    .fn(openTestConnection)
    .mockRejectedValueOnce(new Error('database or disk is full'));
  return renderApp({ services: createStorage(openConnection) });
};

it('explains a database that cannot be opened', async () => {
  await renderWithUnreadableDatabase();

  expect(screen.getByText('Ridgelight could not open your data')).toBeOnTheScreen();
});

it('starts on retry once the database opens', async () => {
  await renderWithUnreadableDatabase();

  await press('Try again');

  expect(screen.getByText('London')).toBeOnTheScreen();
});

it('reports a pin that could not be stored', async () => {
  const { services } = await renderApp();
  await services.database.query('PRAGMA query_only = ON');

  await longPressMap(40, 10);
  await advanceTime(1000);

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  await services.database.query('PRAGMA query_only = OFF');
});

it('starts with its stored data when a full disk stops the cleanup of old reminders', async () => {
  const { services, restart } = await renderApp({ path: '/plan?lat=27.7&lon=85.32' });
  await advanceTime(1000);
  jest
    .spyOn(services.reminderRepository, 'deleteRemindersBefore')
    .mockRejectedValue(new Error('database or disk is full'));

  await restart();

  expect(screen.getByText('Kathmandu')).toBeOnTheScreen();
});

it('shows the error screen when a render throws', async () => {
  await renderApp();
  const consoleError = jest.mocked(console.error).mockImplementation(() => undefined);
  const computeDayPlan = jest.spyOn(dayPlan, 'computeDayPlan').mockImplementation(() => {
    throw new Error('Simulated failure.');
  });

  await press('Next day');
  computeDayPlan.mockRestore();
  consoleError.mockClear();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
