import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useForegroundRefresh} from '../components/hooks/useForegroundRefresh';
import {CountAnnouncer} from '../components/live/CountAnnouncer';
import {useColors} from '../context/ThemeContext';
import {useSettings} from '../redux/hooks/hooks';
import {ArchivedVehiclesScreen} from '../screens/ArchivedVehiclesScreen';
import {DailyOverviewScreen} from '../screens/DailyOverviewScreen';
import {EndReviewScreen} from '../screens/EndReviewScreen';
import {FarmDetailScreen} from '../screens/FarmDetailScreen';
import {FarmEditScreen} from '../screens/FarmEditScreen';
import {FieldEditScreen} from '../screens/FieldEditScreen';
import {ManualOperationScreen} from '../screens/ManualOperationScreen';
import {NextFieldScreen} from '../screens/NextFieldScreen';
import {OnboardingScreen} from '../screens/OnboardingScreen';
import {OperationDetailScreen} from '../screens/OperationDetailScreen';
import {OperationEditScreen} from '../screens/OperationEditScreen';
import {OperationSetupScreen} from '../screens/OperationSetupScreen';
import {PermissionsScreen} from '../screens/PermissionsScreen';
import {PrivacyScreen} from '../screens/PrivacyScreen';
import {RestoreScreen} from '../screens/RestoreScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {StatementScreen} from '../screens/StatementScreen';
import {VehicleEditScreen} from '../screens/VehicleEditScreen';
import {ZoneEditScreen} from '../screens/ZoneEditScreen';
import type {StackRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

// The full-screen back swipe of iOS would cancel drags on the map and the slider.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

export function RootNavigator() {
  const {hasCompletedOnboarding} = useSettings();
  const {background} = useColors();
  useForegroundRefresh();

  return (
    <NavigationContainer
      theme={{...DefaultTheme, colors: {...DefaultTheme.colors, background}}}>
      <CountAnnouncer />
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="OperationSetup"
              component={OperationSetupScreen}
            />
            <Stack.Screen name="ZoneEdit" component={ZoneEditScreen} />
            <Stack.Screen name="NextField" component={NextFieldScreen} />
            <Stack.Screen name="EndReview" component={EndReviewScreen} />
            <Stack.Screen
              name="OperationDetail"
              component={OperationDetailScreen}
            />
            <Stack.Screen
              name="OperationEdit"
              component={OperationEditScreen}
            />
            <Stack.Screen
              name="ManualOperation"
              component={ManualOperationScreen}
            />
            <Stack.Screen
              name="DailyOverview"
              component={DailyOverviewScreen}
            />
            <Stack.Screen name="Statement" component={StatementScreen} />
            <Stack.Screen name="VehicleEdit" component={VehicleEditScreen} />
            <Stack.Screen
              name="ArchivedVehicles"
              component={ArchivedVehiclesScreen}
            />
            <Stack.Screen name="FarmDetail" component={FarmDetailScreen} />
            <Stack.Screen name="FarmEdit" component={FarmEditScreen} />
            <Stack.Screen name="FieldEdit" component={FieldEditScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Permissions" component={PermissionsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
