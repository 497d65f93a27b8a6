import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorRole} from '../../assets/colors/palette';
import {useColors} from '../../context/ThemeContext';
import {Icon} from './Icon';
import {CONTROL_RADIUS, MAIN_BUTTON_HEIGHT} from './layout';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorRole;
  variant?: 'plain' | 'outlined';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'action',
  variant = 'plain',
  isDisabled = false,
  style,
}: IconButtonProps) {
  const {surface, border} = useColors();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'outlined' && [
          styles.outlined,
          {backgroundColor: surface, borderColor: border},
        ],
        style,
      ]}>
      <Icon icon={icon} color={color} size={25} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
  outlined: {
    minWidth: MAIN_BUTTON_HEIGHT,
    minHeight: MAIN_BUTTON_HEIGHT,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
});
