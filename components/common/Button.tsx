import type {LucideIcon} from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {ColorRole} from '../../assets/colors/palette';
import {useColors} from '../../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {CONTROL_RADIUS, MAIN_BUTTON_HEIGHT} from './layout';
import {Touchable} from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'dangerSecondary' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {content: ColorRole; fill?: ColorRole; border?: ColorRole}
> = {
  primary: {content: 'onAction', fill: 'action'},
  secondary: {content: 'action', fill: 'surface', border: 'border'},
  danger: {content: 'onDanger', fill: 'danger'},
  dangerSecondary: {content: 'danger', fill: 'surface', border: 'border'},
  text: {content: 'primary'},
};

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when several buttons share one. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small' | 'pill';
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const colors = useColors();
  const {content, fill, border} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        fill && {backgroundColor: colors[fill]},
        border && [styles.outlined, {borderColor: colors[border]}],
        style,
      ]}>
      {isBusy && (
        <ActivityIndicator
          color={colors[content]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} color={content} size={20} />}
        <AppText
          variant={size === 'small' ? 'label' : 'bodyStrong'}
          color={content}
          isCentered>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingVertical: 6,
    borderRadius: CONTROL_RADIUS,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  // The label keeps its space under the spinner, so the button keeps its size.
  hidden: {opacity: 0},
  regular: {minHeight: MAIN_BUTTON_HEIGHT, paddingHorizontal: 8},
  small: {paddingHorizontal: 14},
  pill: {paddingHorizontal: 16, borderRadius: 28},
  outlined: {borderWidth: 1},
});
