import { type DriveQuote, Player, type ReplayStep } from './player';

interface Script {
  /** An ISO instant. */
  start: string;
  timeZone: string;
  steps: ReplayStep[];
  /** The text under each storage key, before the first launch. */
  stored?: Record<string, string>;
}

/** Plays the steps through the real runtime, on a fresh stand-in phone with the app open. */
export async function replay(
  { start, timeZone, steps, stored = {} }: Script,
  quote?: DriveQuote,
) {
  const player = new Player(start, timeZone, quote);
  for (const [key, text] of Object.entries(stored))
    player.phone.storage.items.set(key, text);
  player.phone.setMode('open');
  for (const step of steps) await player.play(step);
  const { alerts, requests, looks } = player;
  return { alerts, requests, looks };
}
