import {groupBy} from 'es-toolkit/array/groupBy';
import {FlatList} from 'react-native';
import type {MasterData} from '../../models/masterData';
import {useListUnbilledTotalsQuery} from '../../redux/api/recordsApi';
import {layout, LIST_WINDOW_SIZE} from '../common/layout';
import {SearchField} from '../common/SearchField';
import {useSearch} from '../hooks/useSearch';
import {FarmCard} from './FarmCard';

export function FarmList({masterData}: {masterData: MasterData}) {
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
      windowSize={LIST_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.screenContent}
      ListHeaderComponent={
        search.isAvailable ? <SearchField search={search} /> : null
      }
      ListHeaderComponentStyle={layout.stack}
      renderItem={({item: farm}) => (
        <FarmCard
          farmId={farm.id}
          name={farm.name}
          fieldCount={listFieldNames(farm.id).length}
          unbilledLoadCount={
            unbilledTotals.find(({farmId}) => farmId === farm.id)?.loadCount
          }
        />
      )}
    />
  );
}
