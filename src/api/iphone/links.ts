import { Linking } from 'react-native';
import type { AppLinks } from '../ports';

export const links: AppLinks = {
  canOpen: url => Linking.canOpenURL(url),
  open: url => Linking.openURL(url),
};
