export function shallowEqual<T extends object>(a: T, b: T | null): boolean {
  if (!b) return false;
  for (const key in a) if (a[key] !== b[key]) return false;
  return true;
}
