import {StyleSheet} from 'react-native';
import {AppText} from './AppText';

export function SectionTitle({children}: {children: string}) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="textMuted"
      style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: 4, marginBottom: -4, paddingHorizontal: 4},
});
