import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';

export function LoadCount({count}: {count: number}) {
  const {t, formatNumber} = useLocalization();
  return (
    <View style={styles.count}>
      <AppText variant="figure">{formatNumber(count)}</AppText>
      <AppText variant="small" color="textMuted">
        {t('common.loadUnit', {count})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {alignItems: 'flex-end'},
});
