import {StyleSheet, View} from 'react-native';
import {lightColors} from '../assets/colors/palette';
import {Logo} from '../assets/svgs';
import {useLocalization} from '../redux/hooks/hooks';

/** Continues the native launch screen, which is the same in both themes. */
export function LaunchScreen() {
  const {t} = useLocalization();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}>
      <Logo width={128} height={128} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightColors.header,
  },
});
