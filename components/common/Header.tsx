import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../../context/ThemeContext';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {ArrowLeft} from './icons';
import {SCREEN_PADDING} from './layout';

/** A longer title is set smaller, so that it wraps instead of being cut. */
const MAX_LARGE_TITLE_LENGTH = 26;

export interface HeaderProps {
  title: string;
  description: string;
  onBack?: () => void;
  /** Shown at the trailing edge. */
  accessory?: ReactNode;
}

export function Header({title, description, onBack, accessory}: HeaderProps) {
  const {t} = useLocalization();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={{backgroundColor: colors.header, paddingTop: insets.top}}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            color="onHeader"
            accessibilityLabel={t('common.back')}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant={
              title.length > MAX_LARGE_TITLE_LENGTH ? 'titleSmall' : 'title'
            }
            color="onHeader">
            {title}
          </AppText>
          <AppText variant="caption" color="onHeader" numberOfLines={2}>
            {description}
          </AppText>
        </View>
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
    paddingBottom: 14,
  },
  backButton: {marginLeft: -10},
  texts: {flex: 1, paddingHorizontal: 4},
});
