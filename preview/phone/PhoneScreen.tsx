import { memo } from 'react';
import { App } from '../../App';
import { type SimulationProps, useSimulation } from '../useSimulation';
import { PhoneStatusBar } from './PhoneStatusBar';

const MemoizedApp = memo(App);

/** The app stays mounted under the Lock Screen, so unlocking returns to where it was. */
export function PhoneScreen({ simulation }: SimulationProps) {
  const { runtime, appKey } = useSimulation(simulation);
  return (
    <>
      <PhoneStatusBar simulation={simulation} />
      {runtime && <MemoizedApp key={appKey} runtime={runtime} />}
    </>
  );
}
