import {partition} from 'es-toolkit/array/partition';
import {useState} from 'react';
import {FlatList} from 'react-native';
import {CalendarArtwork} from '../assets/svgs';
import {AppText} from '../components/common/AppText';
import {CardList, CardSegment} from '../components/common/Card';
import {EmptyState} from '../components/common/EmptyState';
import {layout, LIST_WINDOW_SIZE} from '../components/common/layout';
import {QueryResult} from '../components/common/QueryResult';
import {Screen, ScreenFooter} from '../components/common/Screen';
import {SwitchRow} from '../components/common/SwitchRow';
import {SelectRow} from '../components/dialogs/SelectRow';
import {PdfFooter} from '../components/export/PdfFooter';
import {useToday} from '../components/hooks/useNow';
import {OperationRow} from '../components/records/OperationRow';
import {RangeSelector} from '../components/statement/RangeSelector';
import {StatementSummary} from '../components/statement/StatementSummary';
import {findById} from '../models/masterData';
import {isBilled} from '../models/operation';
import {getPeriodRange} from '../models/statement';
import type {ScreenProps} from '../navigation/routes';
import {
  useGetMasterDataQuery,
  useListOperationsQuery,
} from '../redux/api/recordsApi';
import {useLocalization} from '../redux/hooks/hooks';
import {exportStatementPdf} from '../reports/pdf/exportPdf';

export function StatementScreen({navigation, route}: ScreenProps<'Statement'>) {
  const {t, formatDate, formatDateRange} = useLocalization();
  const today = useToday();
  const farms = useGetMasterDataQuery().data?.farms ?? [];
  const [farmId, setFarmId] = useState(route.params.farmId);
  const [range, setRange] = useState(
    route.params.range ?? getPeriodRange('thisMonth', today),
  );
  const [includesBilled, setIncludesBilled] = useState(false);
  const query = useListOperationsQuery({...range, farmId: farmId ?? undefined});
  const farmName = findById(farms, farmId)?.name ?? null;

  // Billed and unbilled work is mixed only on request, so nothing is billed twice.
  const matchingOperations = query.currentData ?? [];
  const [billed, unbilled] = partition(matchingOperations, isBilled);
  const isPartlyBilled = billed.length > 0 && unbilled.length > 0;
  const operations =
    isPartlyBilled && !includesBilled ? unbilled : matchingOperations;

  return (
    <Screen
      title={t('statement.title')}
      description={formatDateRange(range)}
      onBack={() => navigation.goBack()}>
      <FlatList
        data={operations}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={layout.listContent}
        ListHeaderComponentStyle={layout.listHeader}
        ListHeaderComponent={
          <>
            <RangeSelector
              range={range}
              today={today}
              isInitiallyCustom={route.params.range !== undefined}
              onChange={setRange}
            />
            <CardList>
              <SelectRow
                label={t('common.farm')}
                options={[
                  ...farms.map(farm => ({value: farm.id, label: farm.name})),
                  {value: null, label: t('statement.allFarms')},
                ]}
                value={farmId}
                onChange={setFarmId}
              />
              {isPartlyBilled && (
                <SwitchRow
                  label={t('statement.includeBilled', {count: billed.length})}
                  value={includesBilled}
                  onChange={setIncludesBilled}
                />
              )}
            </CardList>
            <QueryResult query={{...query, data: query.currentData}}>
              {() =>
                operations.length > 0 ? (
                  <StatementSummary
                    farmName={farmName}
                    range={range}
                    operations={operations}
                  />
                ) : (
                  <EmptyState
                    artwork={CalendarArtwork}
                    title={t('statement.empty.title')}
                    message={t('statement.empty.message')}
                  />
                )
              }
            </QueryResult>
          </>
        }
        renderItem={({item, index}) => (
          <CardSegment index={index} rowCount={operations.length}>
            <OperationRow
              operation={item}
              timeText={formatDate(item.localDate, 'short')}
            />
          </CardSegment>
        )}
      />
      {operations.length > 0 && farmName !== null && (
        <PdfFooter
          createPdf={context =>
            exportStatementPdf(context, {farmName, range, operations})
          }
        />
      )}
      {farmName === null && (
        <ScreenFooter>
          <AppText variant="caption" color="textMuted" isCentered>
            {t('statement.chooseFarm')}
          </AppText>
        </ScreenFooter>
      )}
    </Screen>
  );
}
