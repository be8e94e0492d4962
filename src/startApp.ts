import type { Phone } from './api/ports';
import { type Runtime, startRuntime } from './runtime';
import { answerVoice } from './features/voice/answerVoice';

/** Everything that must run even when the app has no window. */
export function startApp(phone: Phone): Runtime {
  const runtime = startRuntime(phone);
  phone.voice.serve(request => answerVoice(runtime, request));
  return runtime;
}
