import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useAppSelector} from '../redux/hooks/hooks';
import {selectLiveOperation} from '../redux/slices/liveSlice';
import {DaysScreen} from '../screens/DaysScreen';
import {DiagnosticsScreen} from '../screens/DiagnosticsScreen';
import {FarmsScreen} from '../screens/FarmsScreen';
import {LiveOperationScreen} from '../screens/LiveOperationScreen';
import {OperateScreen} from '../screens/OperateScreen';
import {VehiclesScreen} from '../screens/VehiclesScreen';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function OperateTab() {
  const liveOperation = useAppSelector(selectLiveOperation);
  return liveOperation ? (
    <LiveOperationScreen liveOperation={liveOperation} />
  ) : (
    <OperateScreen />
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Operate" component={OperateTab} />
      <Tab.Screen name="Days" component={DaysScreen} />
      <Tab.Screen name="Vehicles" component={VehiclesScreen} />
      <Tab.Screen name="Farms" component={FarmsScreen} />
      <Tab.Screen name="Diagnostics" component={DiagnosticsScreen} />
    </Tab.Navigator>
  );
}
