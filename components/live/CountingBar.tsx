import {StyleSheet} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {useAppSelector, useLocalization} from '../../redux/hooks/hooks';
import {selectLiveInterruption} from '../../redux/slices/liveInterruption';
import {selectLiveCount} from '../../redux/slices/liveSlice';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {ChevronRight, CircleDot, Pause} from '../common/icons';
import {layout, SCREEN_PADDING} from '../common/layout';
import {Touchable} from '../common/Touchable';

/** Shows the count on other tabs while an operation is active. */
export function CountingBar({onPress}: {onPress: () => void}) {
  const {t} = useLocalization();
  const {action} = useColors();
  const count = useAppSelector(selectLiveCount);
  const interruption = useAppSelector(selectLiveInterruption);
  const isCounting =
    interruption === null || interruption === 'storage_failure';

  return (
    count !== null && (
      <Touchable
        onPress={onPress}
        style={[layout.row, styles.bar, {backgroundColor: action}]}>
        <Icon icon={isCounting ? CircleDot : Pause} color="accentOnAction" />
        <AppText variant="bodyStrong" color="onAction" style={layout.fill}>
          {t(isCounting ? 'live.countingBar' : 'live.notCountingBar', {count})}
        </AppText>
        <Icon icon={ChevronRight} color="onAction" size={20} />
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: SCREEN_PADDING},
});
