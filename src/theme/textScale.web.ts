import { typeAtScale, type TypeRole } from './type';

// The browser's text size stands in for Dynamic Type.
const scale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = () => scale;

export const typeStyle = (role: TypeRole) => typeAtScale(role, scale);
