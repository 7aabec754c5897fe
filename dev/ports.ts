export const DEFAULT_BUNDLER_PORT = 8081;

/** The stand-in server listens next to the bundler, so the app can derive its address. */
export const getStandInPort = (bundlerPort: number): number => bundlerPort + 1;
