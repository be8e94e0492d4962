import type { Clock } from '../api/ports';

export class TimeoutError extends Error {}

/** Rejects with a TimeoutError if the work takes longer, and tells `onLate` should it still finish. */
export function withTimeout<T>(
  clock: Clock,
  limitMs: number,
  work: Promise<T>,
  onLate?: () => void,
): Promise<T> {
  return new Promise((resolve, reject) => {
    let isLate = false;
    const stopTimer = clock.after(limitMs, () => {
      isLate = true;
      reject(new TimeoutError());
    });
    work.then(
      value => {
        stopTimer();
        resolve(value);
        if (isLate) onLate?.();
      },
      error => {
        stopTimer();
        reject(error);
      },
    );
  });
}

/** Null if the work fails or takes longer. */
export const waitAtMost = <T>(
  clock: Clock,
  limitMs: number,
  work: Promise<T>,
) => withTimeout(clock, limitMs, work).catch(() => null);
