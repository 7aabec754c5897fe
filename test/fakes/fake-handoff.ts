export const createFakeHandoff = () => ({
  copyText: jest.fn(async () => undefined),
  openInMaps: jest.fn(async () => undefined),
  shareText: jest.fn(async () => undefined),
});
