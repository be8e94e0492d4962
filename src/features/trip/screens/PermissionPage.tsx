import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import type { RouteProps } from '../../routes';
import {
  PermissionPageView,
  type PermissionPageViewProps,
} from './PermissionPage.view';

/** App Review allows no way round a prompt once its page is up, so swiping back is off. */
export function PermissionPage(props: PermissionPageViewProps) {
  const navigation = useNavigation<RouteProps<'TripForm'>['navigation']>();
  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
  return <PermissionPageView {...props} />;
}
