import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {OPERATION_MODES, type OperationMode} from '../../models/operation';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {LogIn, LogOut} from '../common/icons';
import {CARD_RADIUS, layout} from '../common/layout';
import {Touchable} from '../common/Touchable';

const MODE_ICONS = {spreading: LogOut, harvesting: LogIn};

interface ModeSelectorProps {
  selectedMode: OperationMode;
  onSelect: (mode: OperationMode) => void;
}

export function ModeSelector({selectedMode, onSelect}: ModeSelectorProps) {
  const {t} = useLocalization();
  const {tint, primary, surface} = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={t('operationForm.mode')}
      style={layout.buttonRow}>
      {OPERATION_MODES.map(mode => {
        const isSelected = mode === selectedMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(mode)}
            style={[
              layout.rowButton,
              styles.option,
              isSelected
                ? {backgroundColor: tint, borderColor: primary}
                : {backgroundColor: surface, borderColor: surface},
            ]}>
            <View style={layout.wrappingRow}>
              <Icon
                icon={MODE_ICONS[mode]}
                color={isSelected ? 'primary' : 'textMuted'}
                size={20}
              />
              <AppText variant="heading">{t(`common.mode.${mode}`)}</AppText>
            </View>
            <AppText variant="caption" color="textMuted">
              {t(`operationForm.modeHint.${mode}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: 10,
    paddingVertical: 9,
    borderWidth: 2,
    borderRadius: CARD_RADIUS,
  },
});
