/** Each download stays pending until the test settles its entry in `downloads`. */
export const createFakeOfflinePacks = () => {
  const downloads = [];
  return {
    downloads,
    downloadPack: (pack, reportProgress, abortSignal) =>
      new Promise((complete, fail) => {
        abortSignal.addEventListener('abort', () => fail(new Error('Aborted.')));
        downloads.push({ pack, reportProgress, complete, fail });
      }),
    deletePack: jest.fn(async () => undefined),
  };
};
