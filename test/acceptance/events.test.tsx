import { screen } from '@testing-library/react-native';

import reference from '../fixtures/celestial-events.json';
import { setReminder } from '../support/reminders';
import { press, renderApp } from '../support/render-app';

const FULL_MOON_MS = Date.parse(
  reference.moonQuarters.find(({ kind, time }) => kind === 'fullMoon' && time.startsWith('2027-07')).time,
);

it('acceptance 9: a reminder 30 min before the next full moon is scheduled and listed', async () => {
  const { services } = await renderApp({ path: '/events' });

  await setReminder('Full moon', '30 min before');
  await press('Reminders', 'tab');

  const [notification] = services.notifications.getPending();
  expect(notification.title).toBe('Full moon in 30 min');
  expect(Math.abs(notification.triggerTimeMs - (FULL_MOON_MS - 30 * 60_000))).toBeLessThan(60_000);
  expect(screen.getByText('Sun 18 Jul 2027 · 16:45 UTC+1 London')).toBeOnTheScreen();
  expect(screen.getByText('30 min before')).toBeOnTheScreen();
});
