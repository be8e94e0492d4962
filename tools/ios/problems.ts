/** The messages of the conditions that do not hold. */
export const unmet = (...conditions: [holds: boolean, message: string][]) =>
  conditions.filter(([holds]) => !holds).map(([, message]) => message);

export const missingFrom = (found: string[], wanted: string[]) =>
  wanted.filter(each => !found.includes(each));
