import { type DriveQuote, Player, type ReplayStep } from './player';

interface Script {
  /** An ISO instant. */
  start: string;
  timeZone: string;
  steps: ReplayStep[];
}

/** Plays the steps through the real runtime, on a fresh stand-in phone with the app open. */
export async function replay(
  { start, timeZone, steps }: Script,
  quote?: DriveQuote,
) {
  const player = new Player(start, timeZone, quote);
  player.phone.setMode('open');
  for (const step of steps) await player.play(step);
  const { alerts, requests, looks } = player;
  return { alerts, requests, looks };
}
