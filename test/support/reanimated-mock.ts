import { useState } from 'react';

const reanimatedMock = jest.requireActual('react-native-reanimated/mock');

// The library's mock returns a new shared value on every render. The real hook returns the same one.
module.exports = {
  ...reanimatedMock,
  useSharedValue: (initialValue) => useState(() => reanimatedMock.useSharedValue(initialValue))[0],
};
