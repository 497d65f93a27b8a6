import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {CARD_RADIUS} from './layout';
import {TONE_COLORS, type ColorTone} from './tones';

interface NoticeProps extends PropsWithChildren {
  tone: ColorTone;
  icon: LucideIcon;
  title: string;
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** A coloured message. `children` are its buttons. */
export function Notice({
  tone,
  icon,
  title,
  message,
  style,
  children,
}: NoticeProps) {
  const colors = useColors();
  const {content, fill} = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: colors[fill]}, style]}>
      <View style={styles.titleRow}>
        <Icon icon={icon} color={content} />
        <AppText variant="bodyStrong" color={content}>
          {title}
        </AppText>
      </View>
      {message ? <AppText variant="caption">{message}</AppText> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 16,
    paddingVertical: 14,
    gap: 8,
    borderRadius: CARD_RADIUS,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
