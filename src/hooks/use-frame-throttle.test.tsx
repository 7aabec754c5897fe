import { renderHook } from '@testing-library/react-native';

import { useFrameThrottle } from './use-frame-throttle';

it('applies the first and the last of several calls in one frame', () => {
  jest.useFakeTimers();
  const callback = jest.fn();
  const { result } = renderHook(() => useFrameThrottle(callback));

  [1, 2, 3, 4].forEach((value) => result.current(value));
  jest.advanceTimersByTime(100);

  expect(callback.mock.calls).toEqual([[1], [4]]);
});
