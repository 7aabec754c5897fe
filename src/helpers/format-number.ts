/** Stands in for a value that is not available. */
export const MISSING_VALUE = '—';

/** Formats with thousands separators and a typographic minus sign. */
export const formatNumber = (value: number, fractionDigits = 0): string => {
  const digits = Math.abs(value).toFixed(fractionDigits);
  const grouped = digits.replace(/^\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
  return value < 0 && Number(digits) !== 0 ? `−${grouped}` : grouped;
};

const THOUSANDS_SEPARATED = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a typed number with a decimal point or comma. "1,000" is read as formatNumber writes it. */
export const parseNumber = (text: string): number | null => {
  const trimmed = text.trim().replace('−', '-');
  if (THOUSANDS_SEPARATED.test(trimmed)) return Number(trimmed.replaceAll(',', ''));
  return DECIMAL.test(trimmed) ? Number(trimmed.replace(',', '.')) : null;
};

export const formatBytes = (bytes: number): string =>
  bytes >= 1e9
    ? `${formatNumber(bytes / 1e9, 1)} GB`
    : `${formatNumber(bytes / 1e6, bytes < 1e7 ? 1 : 0)} MB`;
