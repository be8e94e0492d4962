export { MAX_PASTE_LENGTH, parseConfirmation } from './parseConfirmation';
export type { TextSpan } from './text/spans';
export type { PasteContext, PasteResult } from './types';
