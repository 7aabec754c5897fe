/** The server that delivered the web companion also serves its API. */
export const getDefaultServerUrl = (): string | null => window.location.origin;
