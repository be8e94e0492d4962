import { useWindowDimensions } from 'react-native';
import { typeAtScale, type TypeRole } from './type';

export const useTextScale = () => useWindowDimensions().fontScale;

/** iOS applies Dynamic Type on top of this. */
export const typeStyle = (role: TypeRole) => typeAtScale(role, 1);
