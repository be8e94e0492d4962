import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardReading } from '../ports';

export async function readClipboard(): Promise<ClipboardReading> {
  // Asking whether there is text raises no prompt; reading it may.
  if (!(await Clipboard.hasString())) {
    return { kind: 'empty' };
  }
  const text = await Clipboard.getString();
  // iOS reports "Don't Allow Paste" only by returning nothing.
  return text === '' ? { kind: 'refused' } : { kind: 'text', text };
}
