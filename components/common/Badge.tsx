import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {TONE_COLORS, type ColorTone} from './tones';

export interface BadgeProps {
  label: string;
  tone: ColorTone;
  icon?: LucideIcon;
}

export function Badge({label, tone, icon}: BadgeProps) {
  const colors = useColors();
  const {content, fill} = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.badge,
        icon && styles.iconBadge,
        {backgroundColor: colors[fill]},
      ]}>
      {icon && <Icon icon={icon} color={content} size={17} />}
      <AppText variant="label" color={content}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: 20,
  },
  iconBadge: {paddingHorizontal: 12, paddingVertical: 6},
});
