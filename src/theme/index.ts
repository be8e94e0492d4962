export { type IconName, icons } from './icons';
export {
  appColors,
  phaseStyles,
  statusColors,
  type StatusVariant,
} from './colors';
export { FADE_MS, heights, radii, space } from './metrics';
export { useIsTextLarge } from './largeText';
export { textStyle, useFontScale } from './fontScale';
export { type TextVariant, textVariants } from './typography';
