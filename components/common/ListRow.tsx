import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {layout} from './layout';
import {Row} from './Row';

interface ListRowProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({onPress, ...contentProps}: ListRowProps) {
  return (
    <Row onPress={onPress}>
      <ListRowContent {...contentProps} />
    </Row>
  );
}

export function ListRowContent({
  title,
  description,
  leading,
  trailing,
}: Omit<ListRowProps, 'onPress'>) {
  return (
    <>
      {leading}
      <View style={layout.fill}>
        <AppText variant="heading">{title}</AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
}
