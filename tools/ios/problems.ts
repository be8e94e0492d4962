/** The messages of the status that do not hold. */
export const unmet = (...status: [holds: boolean, message: string][]) =>
  status.filter(([holds]) => !holds).map(([, message]) => message);

export const missingFrom = (found: string[], wanted: string[]) =>
  wanted.filter(each => !found.includes(each));
