import type { SimulationProps } from '../useSimulation';
import { Fieldset } from './controls';

export function ClipboardSection({ simulation }: SimulationProps) {
  const { phone } = simulation;
  const copy = (text: string) =>
    simulation.update(
      () =>
        (phone.clipboard = text ? { kind: 'text', text } : { kind: 'empty' }),
    );
  return (
    <Fieldset title="Clipboard">
      <textarea
        aria-label="Clipboard"
        rows={3}
        value={phone.clipboard.kind === 'text' ? phone.clipboard.text : ''}
        onChange={event => copy(event.target.value)}
      />
    </Fieldset>
  );
}
