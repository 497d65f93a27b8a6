import {View} from 'react-native';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from './AppText';
import {layout} from './layout';
import {Row} from './Row';

interface ValueRowProps {
  label: string;
  value: string | null | undefined;
  /** Shown while there is no value. The default is "Optional". */
  placeholder?: string;
  onPress?: () => void;
}

export function ValueRow({label, value, placeholder, onPress}: ValueRowProps) {
  const {t} = useLocalization();
  return (
    <Row onPress={onPress}>
      <View style={[layout.fill, layout.spacedRow]}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText
          variant={value ? 'bodyStrong' : 'caption'}
          color={value ? 'text' : 'textMuted'}>
          {value || placeholder || t('common.optional')}
        </AppText>
      </View>
    </Row>
  );
}
