const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** A run of letters in any script, a number, or a percent sign. */
const WORD = /[a-z\u00df-\u1fff\u3040-\ud7ff]+|\d+|%/g;

/** Splits `text` into lower-case words without accents: "Größe (cm)" gives "große" and "cm". */
export function splitWords(text: string): string[] {
  return text.normalize('NFKD').toLowerCase().replace(COMBINING_MARKS, '').match(WORD) ?? [];
}

/** Removes case, spaces and punctuation: "Body Fat (%)" and "BODY_FAT %" both give "bodyfat%". */
export function normalizeName(text: string): string {
  return splitWords(text).join('');
}

/** Returns the normalized names of a comma-separated list. */
export function parseNameList(names: string): string[] {
  return names.split(',').map(normalizeName);
}
