import { type SimulationProps, useSimulation } from '../useSimulation';

export function Toolbar({ simulation }: SimulationProps) {
  const { sampleTrip } = useSimulation(simulation);
  const { isPlaying, caption } = sampleTrip;
  const toggle = () =>
    simulation.update(() =>
      isPlaying ? sampleTrip.stop() : sampleTrip.play(),
    );
  return (
    <>
      <h1>Simulation</h1>
      <button onClick={toggle}>
        {isPlaying ? 'Stop the sample' : 'Play a sample trip'}
      </button>
      <nav>
        <a href="#top">Phone</a>
        <a href="#panel">Controls</a>
      </nav>
      <output aria-label="Caption">
        {caption || 'The real app, with a simulated phone and traffic.'}
      </output>
    </>
  );
}
