/** The earliest of the instants that is later than `from`, or Infinity. */
export const firstAfter = (from: number, instants: (number | null)[]) =>
  instants.reduce<number>(
    (first, instant) =>
      instant !== null && instant > from ? Math.min(first, instant) : first,
    Infinity,
  );
