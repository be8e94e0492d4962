/** The message of each condition that does not hold. */
export const failedChecks = (...checks: [holds: boolean, message: string][]) =>
  checks.filter(([holds]) => !holds).map(([, message]) => message);

export const missingFrom = (found: string[], wanted: string[]) =>
  wanted.filter(each => !found.includes(each));
