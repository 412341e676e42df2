import { withoutSpacesOrDashes } from '../typedText';

// 33 CFR 181.25 and ISO 10087: three maker characters, five of serial, then the date.
const MAKER_AND_SERIAL = '[A-Z0-9]{3}[A-HJ-NPR-Z0-9]{5}';
const SINCE_1984 = '[A-L]\\d{3}';
const STRAIGHT_YEAR = '(0[1-9]|1[0-2])\\d\\d';
const MODEL_YEAR = 'M\\d\\d[A-L]';

const US_FORM = new RegExp(`^${MAKER_AND_SERIAL}(${SINCE_1984}|${STRAIGHT_YEAR}|${MODEL_YEAR})$`);
const ISO_FORM = new RegExp(`^[A-Z]{2}-${MAKER_AND_SERIAL}${SINCE_1984}$`);

const withCountry = (compact: string): string => `${compact.slice(0, 2)}-${compact.slice(2)}`;

function asKnownForm(compact: string): string | undefined {
  return [compact, withCountry(compact)].find(isKnownHullIdForm);
}

/** Tidies the layout and never corrects a character: old and home-built boats have odd IDs. */
export function cleanHullId(typed: string): string {
  const compact = withoutSpacesOrDashes(typed)
    .toUpperCase()
    .replace(/^HIN[:#]+/, '');
  if (compact.length === 14 && /^\s*[a-z]{2}-/i.test(typed)) return withCountry(compact);
  // "HIN" can also start a maker's code, so without a colon it is a label only before a whole ID.
  return asKnownForm(compact) ?? asKnownForm(compact.replace(/^HIN/, '')) ?? compact;
}

export function isKnownHullIdForm(hullId: string): boolean {
  return US_FORM.test(hullId) || ISO_FORM.test(hullId);
}
