/** Caches the latest result, so components that derive the same value from the same state share it. */
export const memoizeLast = <Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): ((...args: Arguments) => Result) => {
  let cache: { args: Arguments; result: Result } | null = null;
  return (...args) => {
    if (!cache?.args.every((arg, index) => Object.is(arg, args[index])))
      cache = { args, result: compute(...args) };
    return cache.result;
  };
};
