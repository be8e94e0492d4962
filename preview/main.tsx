import { createRoot } from 'react-dom/client';
import './layout.css';
import './web.css';
import { SimulationPanel } from './panel/SimulationPanel';
import { Toolbar } from './panel/Toolbar';
import { PhoneOverlay } from './phone/PhoneOverlay';
import { PhoneScreen } from './phone/PhoneScreen';
import { Simulation } from './simulation';

// ?now=2027-01-06T16:00 starts the clock there, and &paused holds it.
const query = new URLSearchParams(window.location.search);
const simulation = new Simulation(
  Date.parse(query.get('now') ?? '') || Date.now(),
);
if (query.has('paused')) simulation.speed = 'paused';

const { phone } = simulation;
phone.permissions.set({
  location: 'notAsked',
  notifications: 'notAsked',
  alarms: 'notAsked',
});
phone.clipboard = {
  kind: 'text',
  text: 'Your check-up is confirmed for tomorrow at 10:30 AM.\nHarbour Dental Clinic\n1420 Harbour Street, Riverton',
};
phone.setMode('open');
void simulation.run();

const ROOTS = {
  toolbar: Toolbar,
  phone: PhoneScreen,
  overlay: PhoneOverlay,
  panel: SimulationPanel,
};
for (const [id, Root] of Object.entries(ROOTS)) {
  const element = document.getElementById(id);
  if (element) createRoot(element).render(<Root simulation={simulation} />);
}
