import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {AppText} from '../common/AppText';

export function Plate({plate}: {plate: string}) {
  const {text} = useColors();
  return plate ? (
    <View style={[styles.plate, {borderColor: text}]}>
      <AppText variant="plate">{plate}</AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: 5,
  },
});
