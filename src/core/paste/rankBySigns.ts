/**
 * Orders candidates by their signs, each of which outweighs all later ones.
 * `best` holds those that tie for first place.
 */
export function rankBySigns<T>(
  candidates: T[],
  signsOf: (candidate: T) => boolean[],
): { ranked: T[]; best: T[] } {
  if (candidates.length < 2) return { ranked: candidates, best: candidates };
  const scoreOf = (candidate: T) =>
    signsOf(candidate).reduce((sum, sign) => sum * 2 + Number(sign), 0);
  const scored = candidates
    .map(candidate => ({ candidate, score: scoreOf(candidate) }))
    .sort((a, b) => b.score - a.score);
  const ranked = scored.map(({ candidate }) => candidate);
  const tied = scored.filter(({ score }) => score === scored[0]?.score);
  return { ranked, best: ranked.slice(0, tied.length) };
}
