import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {ChevronRight} from './icons';
import {CONTROL_RADIUS, layout} from './layout';
import {TONE_COLORS, type ColorTone} from './tones';
import {Touchable} from './Touchable';

interface NoticeLinkProps {
  tone: ColorTone;
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A one-line notice that leads to its details. */
export function NoticeLink({tone, icon, label, onPress}: NoticeLinkProps) {
  const colors = useColors();
  const {content, fill} = TONE_COLORS[tone];
  return (
    <Touchable
      onPress={onPress}
      style={[layout.row, styles.notice, {backgroundColor: colors[fill]}]}>
      <Icon icon={icon} color={content} />
      <AppText variant="label" color={content} style={layout.fill}>
        {label}
      </AppText>
      <Icon icon={ChevronRight} color={content} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: CONTROL_RADIUS,
  },
});
