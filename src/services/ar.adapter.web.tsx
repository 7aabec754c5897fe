import type { ArService } from './ar.service';

/** A browser reports no attitude that refers to north. */
export const createArService = (): ArService | null => null;
