import {groupBy} from 'es-toolkit/array/groupBy';
import {FlatList, StyleSheet, View} from 'react-native';
import type {MasterData} from '../../models/masterData';
import {useListUnbilledTotalsQuery} from '../../redux/api/recordsApi';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {CardList} from '../common/Card';
import {Warehouse} from '../common/icons';
import {IconTile} from '../common/IconTile';
import {layout} from '../common/layout';
import {Row} from '../common/Row';
import {SearchField} from '../common/SearchField';
import {useSearch} from '../hooks/useSearch';

interface FarmListProps {
  masterData: MasterData;
  onSelect: (farmId: string) => void;
}

export function FarmList({masterData, onSelect}: FarmListProps) {
  const {t} = useLocalization();
  const {data: unbilledTotals = []} = useListUnbilledTotalsQuery();
  const fieldsByFarm = groupBy(masterData.fields, field => field.farmId);
  const listFieldNames = (farmId: string) =>
    (fieldsByFarm[farmId] ?? []).map(field => field.name);
  const search = useSearch(masterData.farms, farm => [
    farm.name,
    farm.note,
    ...listFieldNames(farm.id),
  ]);

  return (
    <FlatList
      data={search.matches}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.screenContent}
      ListHeaderComponent={
        search.isAvailable ? <SearchField search={search} /> : null
      }
      ListHeaderComponentStyle={layout.stack}
      renderItem={({item: farm}) => {
        const unbilled = unbilledTotals.find(
          totals => totals.farmId === farm.id,
        );
        return (
          <CardList>
            <Row onPress={() => onSelect(farm.id)}>
              <IconTile icon={Warehouse} />
              <View style={styles.texts}>
                <AppText variant="heading">{farm.name}</AppText>
                <View style={[layout.wrappingRow, styles.details]}>
                  <AppText variant="caption" color="textMuted">
                    {t('farms.fieldCount', {
                      count: listFieldNames(farm.id).length,
                    })}
                  </AppText>
                  {unbilled && (
                    <Badge
                      tone="warning"
                      label={t('farms.unbilledLoads', {
                        count: unbilled.loadCount,
                      })}
                    />
                  )}
                </View>
              </View>
            </Row>
          </CardList>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1, gap: 2},
  details: {rowGap: 2},
});
