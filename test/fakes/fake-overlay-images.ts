/** `imagesByUri` holds the images that have not been released. */
export const createFakeOverlayImages = () => {
  const imagesByUri = new Map();
  let imageCount = 0;
  return {
    imagesByUri,
    createUri: async (image) => {
      const uri = `file:///overlay-${++imageCount}.png`;
      imagesByUri.set(uri, image);
      return uri;
    },
    releaseUri: (uri) => imagesByUri.delete(uri),
  };
};
