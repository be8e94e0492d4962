export { MAX_PASTE_LENGTH, parseConfirmation } from './parseConfirmation';
export type { PasteContext, PasteResult, TextSpan } from './types';
