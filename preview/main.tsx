import { type ReactNode, useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import './demo.css';
import './web.css';
import { SimulationPanel } from './panel/SimulationPanel';
import { Simulation } from './simulation';

// ?now=2027-01-06T16:00 starts the clock there.
const start = Date.parse(
  new URLSearchParams(window.location.search).get('now') ?? '',
);
const simulation = new Simulation(start || Date.now());
const { phone } = simulation;
phone.permissions.set({ location: 'notAsked', notifications: 'notAsked' });
phone.clipboard = {
  kind: 'text',
  text: 'Your check-up is confirmed for tomorrow at 10:30 AM.\nHarbour Dental Clinic\n1420 Harbour Street, Riverton',
};
phone.setMode('open');
void simulation.run();

function PhoneScreen() {
  const mode = useSyncExternalStore(simulation.subscribe, () => phone.mode);
  const launches = useSyncExternalStore(
    simulation.subscribe,
    () => simulation.launches,
  );
  if (mode === 'open' && simulation.runtime)
    return <App key={launches} runtime={simulation.runtime} />;
  return (
    <p className="away">
      The app is {mode === 'killed' ? 'not running' : 'in the background'}.
    </p>
  );
}

function renderInto(id: string, content: ReactNode) {
  const element = document.getElementById(id);
  if (element) createRoot(element).render(content);
}

renderInto('phone', <PhoneScreen />);
renderInto('panel', <SimulationPanel simulation={simulation} />);
