import { useState } from 'react';
import type { VoiceReply, VoiceRequest } from '../../src/api/ports';
import { nextTimeOfDay } from '../../src/core/time/deadlines';
import type { SimulationProps } from '../useSimulation';
import { Buttons, Fieldset } from './controls';

export function SiriSection({ simulation: { phone } }: SimulationProps) {
  const [place, setPlace] = useState('the airport');
  const [time, setTime] = useState('18:00');
  const [exchange, setExchange] = useState<{
    request: VoiceRequest;
    reply?: VoiceReply;
  }>();

  const say = async (request: VoiceRequest) =>
    setExchange({ request, reply: await phone.say(request) });

  function deadline() {
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    return nextTimeOfDay(
      { hour, minute },
      phone.clock.now(),
      phone.regional.timeZone,
    );
  }

  const { request, reply } = exchange ?? {};
  return (
    <Fieldset title="Siri">
      <label>
        Where to?{' '}
        <input
          size={14}
          value={place}
          onChange={event => setPlace(event.target.value)}
        />
      </label>
      <label>
        By when?{' '}
        <input
          type="time"
          value={time}
          onChange={event => setTime(event.target.value)}
        />
      </label>
      <Buttons
        actions={{
          'Say: start a trip': () =>
            say({ kind: 'start', place, deadline: deadline() }),
          'Say: return here': () =>
            say({ kind: 'returnHere', deadline: deadline() }),
          'Say: on my way': () => say({ kind: 'onMyWay' }),
          'Say: cancel': () => say({ kind: 'cancel' }),
        }}
      />
      <p>
        <output aria-label="Siri says">{reply?.speech}</output>
      </p>
      {reply?.kind === 'confirm' && request && 'deadline' in request && (
        <Buttons
          actions={{
            'Say: yes': () =>
              say({ ...request, replaceTripId: reply.replaceTripId }),
            'Say: no': () => setExchange(undefined),
          }}
        />
      )}
    </Fieldset>
  );
}
