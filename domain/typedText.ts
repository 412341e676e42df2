// Address books and web pages paste in marks that nobody can see.
// The two joiners stay, because Persian, Indic scripts and emoji are spelled with them.
const INVISIBLE = /(?![\u200c\u200d])\p{Cf}/gu;
const BLANKS = /[\s\p{Cc}]+/gu;
const LINE_BREAK = /\r\n|[\n\r\u0085\u2028\u2029]/;
const NOT_INK = /[\s\p{Cc}\p{Cf}\p{Variation_Selector}]/gu;

/** One line with single spaces, so that it can never start a line or a mail header of its own. */
export function cleanLine(typed: string): string {
  return typed.replace(INVISIBLE, '').replace(BLANKS, ' ').trim().normalize('NFC');
}

export function cleanParagraphs(typed: string): string {
  return typed.split(LINE_BREAK).map(cleanLine).join('\n').trim();
}

/** For codes and numbers: full-width characters become plain ones, and all gaps go. */
export function withoutSpaces(typed: string): string {
  return typed.normalize('NFKC').replace(NOT_INK, '');
}

export function withoutSpacesOrDashes(typed: string): string {
  return withoutSpaces(typed).replace(/\p{Pd}/gu, '');
}

/** The form in which two spellings are compared: no case, accents or punctuation. */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}'’ʻ]/gu, '')
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim()
    .toLowerCase();
}
