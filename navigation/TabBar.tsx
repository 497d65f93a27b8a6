import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Platform, StyleSheet, View} from 'react-native';
import {AppText} from '../components/common/AppText';
import {Icon} from '../components/common/Icon';
import {
  Activity,
  CalendarDays,
  CircleDot,
  Tractor,
  Warehouse,
} from '../components/common/icons';
import {Touchable} from '../components/common/Touchable';
import {CountingBar} from '../components/live/CountingBar';
import {useColors} from '../context/ThemeContext';
import {useLocalization} from '../redux/hooks/hooks';

const TABS = [
  {name: 'Operate', icon: CircleDot, labelKey: 'operate.tab'},
  {name: 'Days', icon: CalendarDays, labelKey: 'days.title'},
  {name: 'Vehicles', icon: Tractor, labelKey: 'vehicles.title'},
  {name: 'Farms', icon: Warehouse, labelKey: 'farms.title'},
  {name: 'Diagnostics', icon: Activity, labelKey: 'diagnostics.title'},
] as const;

/** iOS has no accessibility trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useLocalization();
  const {surface, border, tint} = useColors();
  const selectedName = state.routeNames[state.index];

  return (
    <View>
      {selectedName !== 'Operate' && (
        <CountingBar onPress={() => navigation.navigate('Operate')} />
      )}
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: surface,
            borderColor: border,
            paddingBottom: insets.bottom,
          },
        ]}>
        {TABS.map(({name, icon, labelKey}) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <View
                style={[
                  styles.indicator,
                  {backgroundColor: isSelected ? tint : surface},
                ]}>
                <Icon icon={icon} color={color} />
              </View>
              <AppText
                variant="small"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit>
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', paddingHorizontal: 4, borderTopWidth: 1},
  tab: {flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 7},
  indicator: {
    width: 56,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
