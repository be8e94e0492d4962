import { typeAtScale, type TypeRole } from './type';

// The browser's text size stands in for Dynamic Type.
const browserScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = () => browserScale;

export const typeStyle = (role: TypeRole) => typeAtScale(role, browserScale);
