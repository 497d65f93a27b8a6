import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import type {ColorRole} from '../../assets/colors/palette';
import {useColors} from '../../context/ThemeContext';

interface IconProps {
  icon: LucideIcon;
  color: ColorRole;
  size?: number;
}

/** Decorative: the adjacent text or the enclosing control carries the label. */
export function Icon({icon: Glyph, color, size = 22}: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
