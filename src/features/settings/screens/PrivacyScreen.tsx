import type { RouteProps } from '../../routes';
import { PrivacyView } from './PrivacyScreen.view';

export function PrivacyScreen({ navigation }: RouteProps<'Privacy'>) {
  return <PrivacyView onBack={navigation.goBack} />;
}
