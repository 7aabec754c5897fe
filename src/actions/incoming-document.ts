import { useKmlImportStore } from '@/stores/kml-import.store';

const DOCUMENT_URI = /^(file|content):\/\//i;

/**
 * Routes "Open with" to the Locations screen, and leaves other links as they are.
 * The URI travels in the store: a route parameter would be percent-decoded, and any link could set it.
 */
export const redirectIncomingDocument = ({ path }: { path: string }): string => {
  if (!DOCUMENT_URI.test(path)) return path;
  useKmlImportStore.setState({ incomingUri: path });
  return '/locations';
};
