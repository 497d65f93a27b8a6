import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {CardList} from '../common/Card';
import {Warehouse} from '../common/icons';
import {IconTile} from '../common/IconTile';
import {layout} from '../common/layout';
import {Row} from '../common/Row';

interface FarmCardProps {
  farmId: string;
  name: string;
  fieldCount: number;
  /** Undefined if the farm has no unbilled operation. */
  unbilledLoadCount: number | undefined;
}

export const FarmCard = memo(
  ({farmId, name, fieldCount, unbilledLoadCount}: FarmCardProps) => {
    const {t} = useLocalization();
    const navigation = useNavigation();
    return (
      <CardList>
        <Row onPress={() => navigation.navigate('FarmDetail', {farmId})}>
          <IconTile icon={Warehouse} />
          <View style={styles.texts}>
            <AppText variant="heading">{name}</AppText>
            <View style={[layout.wrappingRow, styles.details]}>
              <AppText variant="caption" color="textMuted">
                {t('farms.fieldCount', {count: fieldCount})}
              </AppText>
              {unbilledLoadCount !== undefined && (
                <Badge
                  tone="warning"
                  label={t('farms.unbilledLoads', {count: unbilledLoadCount})}
                />
              )}
            </View>
          </View>
        </Row>
      </CardList>
    );
  },
);

const styles = StyleSheet.create({
  texts: {flex: 1, gap: 2},
  details: {rowGap: 2},
});
