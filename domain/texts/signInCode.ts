import { LIMITS } from '../limits';

export function signInCodeMail(code: string): { subject: string; body: string } {
  return {
    subject: `${code} is your Due Ashore code`,
    body: [
      `Your Due Ashore sign-in code is ${code}`,
      `It works once, for ${LIMITS.codeMinutes} minutes. Do not pass it on: whoever has it can end your trip.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}
