import { LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import { DAY, HOUR } from '../../domain/time';

const ALLOWANCES = {
  codes_per_hour: { most: LIMITS.codesPerHour, within: HOUR },
  codes_per_day: { most: LIMITS.codesPerDay, within: DAY },
  plans_per_day: { most: LIMITS.plansPerDay, within: DAY },
  extra_texts_per_day: { most: LIMITS.extraTextsPerDay, within: DAY },
};

/** Adds `now` to the last day's uses, or refuses if one of the allowances is used up. */
export function spend(
  uses: number[],
  now: number,
  ...names: (keyof typeof ALLOWANCES)[]
): number[] {
  const usesWithin = (span: number): number[] => uses.filter(at => at > now - span);
  for (const name of names) {
    const { most, within } = ALLOWANCES[name];
    if (usesWithin(within).length >= most) throw new Refusal(name);
  }
  return [...usesWithin(DAY), now];
}
