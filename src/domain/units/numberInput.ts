const INPUT_FORMAT = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 1,
  useGrouping: false,
});

/** The zero of each non-Latin digit set on phone keypads: Arabic, Persian, Devanagari, Bengali. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];
const DECIMAL_SEPARATORS = /[,\u066b]/g;
const DECIMAL_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_INTEGER = /^\d{1,3}[. '’]\d{3}$/;

interface NumberSyntax {
  /** A unit that may follow the number. */
  unit?: string;
  /** Reads "1,683" and "1.683" as 1683. For fields that take whole numbers only. */
  allowsGrouping?: boolean;
}

/** Parses a typed, non-negative number with either decimal separator. Returns null if invalid. */
export function parseNumberInput(
  text: string,
  { unit = '', allowsGrouping = false }: NumberSyntax = {},
): number | null {
  const normalized = Array.from(text.normalize('NFKC').trim().toLowerCase(), toLatinDigit)
    .join('')
    .replace(DECIMAL_SEPARATORS, '.');
  const digits = removeSuffix(normalized, unit).trim();
  if (allowsGrouping && GROUPED_INTEGER.test(digits)) return Number(digits.replace(/\D/g, ''));
  return DECIMAL_NUMBER.test(digits) ? Number(digits) : null;
}

/** Returns `value` as editable text in the phone's locale; null gives an empty field. */
export function formatNumberInput(value: number | null): string {
  return value === null ? '' : INPUT_FORMAT.format(value);
}

function removeSuffix(text: string, suffix: string): string {
  return text.endsWith(suffix) ? text.slice(0, text.length - suffix.length) : text;
}

function toLatinDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((first) => codePoint >= first && codePoint <= first + 9);
  return zero === undefined ? character : String(codePoint - zero);
}
