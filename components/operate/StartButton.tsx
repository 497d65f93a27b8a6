import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Play} from '../common/icons';
import {Touchable} from '../common/Touchable';
import {useIsCompact} from '../hooks/useIsCompact';

export function StartButton({onPress}: {onPress: () => void}) {
  const {t} = useLocalization();
  const {action, background} = useColors();
  const isCompact = useIsCompact();
  const size = isCompact ? 136 : 164;

  return (
    <View style={[styles.ring, {backgroundColor: background}]}>
      <Touchable
        onPress={onPress}
        style={[
          styles.button,
          {width: size, height: size, backgroundColor: action},
        ]}>
        <Icon icon={Play} color="accentOnAction" size={isCompact ? 30 : 36} />
        <AppText
          variant={isCompact ? 'figureSmall' : 'figure'}
          color="onAction"
          isCentered>
          {t('operate.start')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignSelf: 'center', padding: 8, borderRadius: 90},
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 14,
    paddingBottom: 8,
    borderRadius: 82,
  },
});
