import { useFontScale } from './fontScale';

/** Past this, two controls no longer fit side by side on a small phone. */
const LARGE_SCALE = 1.15;

export const useIsTextLarge = () => useFontScale() > LARGE_SCALE;
