import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_CODE } from '../fakes/fake-server';
import { advanceTime, navigate, press, typeText } from './render-app';

export const EMAIL = 'ansel@example.com';

export const requestCode = async (email = EMAIL) => {
  await typeText('Email address', email);
  await press('Email me a code');
};

/** Signs in through the Account screen, and returns to the previous screen. */
export const signIn = async (email = EMAIL) => {
  await navigate('/account');
  await requestCode(email);
  await typeText('Six-digit code', FAKE_CODE);
  expect(screen.getByText('Signed in as')).toBeOnTheScreen();
  await press('Back');
};

/** Presses the last button named `name`, which is the one in the confirmation sheet. */
export const pressInSheet = async (name) => {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
};
