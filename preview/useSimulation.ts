import { useSyncExternalStore } from 'react';
import type { Simulation } from './simulation';

export interface SimulationProps {
  simulation: Simulation;
}

/** The stand-in phone changes in place, so each root renders again on every update. */
export function useSimulation(simulation: Simulation) {
  useSyncExternalStore(simulation.subscribe, simulation.getVersion);
  return simulation;
}
