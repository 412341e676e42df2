import latinize from 'latinize';

// The alphabet of 3GPP TS 23.038. One character outside it more than doubles a text's parts.
const GSM = /^[\n -_a-~£¥¤€§¡¿èéùìòàäöñüåøæßÇÉÄÖÑÜÅØÆ]*$/;

/** These take two places each. The values stand in for them when a text has no room. */
const DOUBLE_WIDTH: Record<string, string> = {
  '[': '(',
  ']': ')',
  '{': '(',
  '}': ')',
  '\\': '/',
  '|': '/',
  '~': '-',
  '^': "'",
  '€': 'E',
};

/** Six parts of 153, less one place at each join, which a double-width character cannot span. */
const MOST_PLACES = 6 * 153 - 5;

const LOOKALIKES: [RegExp, string][] = [
  [/[`´‘’‚‛′‹›ʹʻʼʽʾʿꞌ]/, "'"],
  [/[“”„‟″«»ʺ]/, '"'],
  [/[\p{Pd}−•·→]/u, '-'],
  [/[⁄∕÷]/, '/'],
  [/×/, 'x'],
  [/Ə/, 'E'],
  [/ə/, 'e'],
  [/Ŋ/, 'N'],
  [/ŋ/, 'n'],
  [/[°\s]/, ' '],
];

const OTHER_SCRIPT = /(?![\p{Script=Latin}\p{Script=Common}])[\p{L}\p{Nd}]/u;
const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]\ufe0f?\u200d?/gu;

/** Marks where something was dropped, until the spaces around it have been tidied. */
const GAP = '\ufffd';

function foldCharacter(character: string): string {
  if (GSM.test(character)) return character;
  const lookalike = LOOKALIKES.find(([pattern]) => pattern.test(character));
  if (lookalike) return lookalike[1];
  const plain = latinize(character.normalize('NFKD').replace(/\p{M}/gu, ''));
  if (plain !== character) return [...plain].map(foldCharacter).join('');
  return /\p{L}/u.test(character) ? '?' : GAP;
}

function foldToOnePlace(character: string): string {
  const first = foldCharacter(character).charAt(0);
  return DOUBLE_WIDTH[first] ?? first;
}

function closeGaps(text: string): string {
  return text
    .replace(/\ufffd( *\ufffd)*/g, GAP)
    .replace(/ \ufffd(?=[",.]|$)/gm, '')
    .replace(/(^|")\ufffd /gm, '$1')
    .replace(/\ufffd/g, '')
    .replace(/ {2,}/g, ' ');
}

function foldWords(text: string, fold: (character: string) => string): string {
  return closeGaps(
    text
      .normalize('NFC')
      .replace(EMOJI, GAP)
      .replace(/[^ \n]+/g, word => (OTHER_SCRIPT.test(word) ? word : [...word].map(fold).join(''))),
  );
}

function placesTaken(text: string): number {
  return text.length + [...text].filter(character => character in DOUBLE_WIDTH).length;
}

/**
 * Folds the punctuation and accents that GSM-7 lacks and drops emoji. Words in other scripts stay
 * as written. If folds such as "œ" to "oe" would pass six parts, each character gets one place.
 */
export function foldForSms(text: string): string {
  // Without a space, "3½" would read as "31/2".
  const folded = foldWords(text.replace(/(\d)([¼-¾⅐-⅞])/g, '$1 $2'), foldCharacter);
  return placesTaken(folded) <= MOST_PLACES ? folded : foldWords(text, foldToOnePlace);
}
