import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {Icon} from './Icon';

export function IconTile({icon}: {icon: LucideIcon}) {
  const colors = useColors();
  return (
    <View style={[styles.tile, {backgroundColor: colors.tint}]}>
      <Icon icon={icon} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
