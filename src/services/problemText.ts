import { Refusal } from '../../domain/refusal';
import { i18n } from '../i18n';
import { NoAnswer } from './apiClient';

/** Any failure, in words that a boater can act on. */
export function problemText(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return i18n.t(error instanceof NoAnswer ? 'problem.noAnswer' : 'problem.unexpected');
}
