/** A phone build has a server only when EXPO_PUBLIC_SERVER_URL names one. */
export const getDefaultServerUrl = (): string | null => null;
