import type { VoiceAssistant, VoiceRequest } from '../ports';
import NativePhone from './specs/NativePhone';

export const voice: VoiceAssistant = {
  serve(answer) {
    async function reply({ id, json }: { id: string; json: string }) {
      try {
        const request = JSON.parse(json) as VoiceRequest;
        const replyJson = JSON.stringify(await answer(request));
        NativePhone.answerVoiceRequest(id, replyJson);
      } catch {
        // Siri then says to check the app, without waiting for the time-out.
        NativePhone.answerVoiceRequest(id, null);
      }
    }

    // Requests are fetched, not pushed, so one that timed out never arrives.
    async function replyToWaiting() {
      await Promise.all((await NativePhone.takeVoiceRequests()).map(reply));
    }

    const subscription = NativePhone.onVoiceRequest(replyToWaiting);
    void replyToWaiting();
    return () => subscription.remove();
  },
};
