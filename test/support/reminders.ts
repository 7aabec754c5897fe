import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, press } from './render-app';

/** Opens the first bell of the event and chooses a lead time. */
export const setReminder = async (eventName, leadLabel) => {
  fireEvent.press(screen.getAllByRole('button', { name: new RegExp(`^Remind me: ${eventName},`) })[0]);
  await advanceTime();
  await press(new RegExp(`^${leadLabel}`), 'checkbox');
};
