import { foldText } from '@/domain/text/fold-text';

/** Removes case, accents and punctuation: "Saint-Étienne" becomes "saint etienne". */
export const normalizeName = (name: string): string =>
  foldText(name)
    .replace(/['`ʻʼ]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
