import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';
import { appColors, type IconName, icons, useFontScale } from '../../theme';

const MAX_SCALE = 1.5;

interface AppIconProps {
  name: IconName;
  color?: string;
  size?: number;
}

/** Always beside text that says the same, so VoiceOver skips it. */
export function AppIcon({
  name,
  color = appColors.textSecondary,
  size = 16,
}: AppIconProps) {
  const scale = Math.min(useFontScale(), MAX_SCALE);
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icons[name]} color={color} size={size * scale} />
    </View>
  );
}
