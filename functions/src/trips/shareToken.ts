import { randomInt } from 'node:crypto';

// No punctuation: messaging apps leave it out of a link when it comes last.
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const LENGTH = 32;

export function newShareToken(): string {
  return Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export function viewUrl(siteUrl: string, shareToken: string): string {
  return `${siteUrl}/t/${shareToken}`;
}
