import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MapsApp } from '../core/model';

export type RouteParams = {
  Home: undefined;
  TripForm: { editsTripId?: string; repeatsTripId?: string };
  MapsPicker: { failedApp?: MapsApp };
  History: undefined;
  Settings: undefined;
  Privacy: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;
