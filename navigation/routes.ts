import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {DateRange, LocalDate} from '../models/localDate';
import type {OperationDetails} from '../models/operation';
import type {Zone} from '../models/zone';

export type TabRoutes = {
  Operate: undefined;
  Days: undefined;
  Vehicles: undefined;
  Farms: undefined;
  Diagnostics: undefined;
};

/** An edit screen creates a record when its id is omitted. */
export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  OperationSetup: {details: OperationDetails; zone?: Zone};
  ZoneEdit: {zone: Zone};
  NextField: undefined;
  EndReview: {operationId: string};
  OperationDetail: {operationId: string};
  OperationEdit: {operationId: string};
  ManualOperation: undefined;
  DailyOverview: {date: LocalDate};
  Statement: {farmId: string | null; range?: DateRange};
  VehicleEdit: {vehicleId?: string};
  ArchivedVehicles: undefined;
  FarmDetail: {farmId: string};
  FarmEdit: {farmId?: string};
  FieldEdit: {farmId: string; fieldId?: string};
  Settings: undefined;
  Permissions: undefined;
  Privacy: undefined;
  Restore: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation reads the types of useNavigation from this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
