import { useRef, useState } from 'react';

/** Ignores a second tap while the first is at work. State alone would be a render too late. */
export function useSingleFlight() {
  const isWorking = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function run(work: () => Promise<unknown>) {
    if (isWorking.current) return;
    isWorking.current = true;
    setBusy(true);
    try {
      await work();
    } finally {
      isWorking.current = false;
      setBusy(false);
    }
  }
  return { isBusy, run };
}
