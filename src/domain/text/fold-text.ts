const NON_ASCII = /[^\0-\x7f]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Letters and punctuation that Unicode does not decompose. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` without case and accents, for searching and sorting. */
export const foldText = (text: string): string => {
  // On Hermes, normalize() is a call into the platform.
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]!);
};

/** Returns a test of whether folded text contains every word of `query`. */
export const createQueryMatcher = (query: string): ((foldedText: string) => boolean) => {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (foldedText) => words.every((word) => foldedText.includes(word));
};
