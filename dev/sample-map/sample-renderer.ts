import type { WebRendererLoader } from '@/services/web-renderer';

/** A phone draws the sample map with the native SDK. */
export const loadSampleRenderer: WebRendererLoader | null = null;
