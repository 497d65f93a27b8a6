import {Fragment} from 'react';
import {CalendarArtwork} from '../assets/svgs';
import {CardList} from '../components/common/Card';
import {EmptyState} from '../components/common/EmptyState';
import {QueryResult} from '../components/common/QueryResult';
import {Screen, ScreenContent} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {PdfFooter} from '../components/export/PdfFooter';
import {FieldTotals} from '../components/records/FieldTotals';
import {OperationRow} from '../components/records/OperationRow';
import {TotalsCard} from '../components/records/TotalsCard';
import {groupByVehicle, sumOperations} from '../models/totals';
import type {ScreenProps} from '../navigation/routes';
import {useListOperationsQuery} from '../redux/api/recordsApi';
import {useLocalization} from '../redux/hooks/hooks';
import {exportDailyPdf} from '../reports/pdf/exportPdf';
import {formatVehicleName, joinDetails} from '../utils/textFormatters';

export function DailyOverviewScreen({
  navigation,
  route,
}: ScreenProps<'DailyOverview'>) {
  const {date} = route.params;
  const {t, formatDate, formatTimeRange} = useLocalization();
  const query = useListOperationsQuery({startDate: date, endDate: date});

  return (
    <Screen
      title={formatDate(date, 'long')}
      description={t('days.overview')}
      onBack={() => navigation.goBack()}>
      <QueryResult query={query}>
        {operations =>
          operations.length === 0 ? (
            <ScreenContent>
              <EmptyState
                artwork={CalendarArtwork}
                title={t('days.emptyDay.title')}
                message={t('days.emptyDay.message')}
              />
            </ScreenContent>
          ) : (
            <>
              <ScreenContent>
                <TotalsCard totals={sumOperations(operations)} />
                {groupByVehicle(operations).map(
                  ({
                    key,
                    snapshot: {vehicle},
                    totals,
                    operations: vehicleOperations,
                  }) => (
                    <Fragment key={key}>
                      <SectionTitle>
                        {joinDetails(
                          formatVehicleName(vehicle, t),
                          vehicle.plate,
                          t('common.loadCount', {count: totals.loadCount}),
                        )}
                      </SectionTitle>
                      <CardList>
                        {vehicleOperations.map(operation => (
                          <OperationRow
                            key={operation.id}
                            operation={operation}
                            timeText={formatTimeRange(operation)}
                          />
                        ))}
                      </CardList>
                    </Fragment>
                  ),
                )}
                <FieldTotals operations={operations} />
              </ScreenContent>
              <PdfFooter createPdf={context => exportDailyPdf(context, date)} />
            </>
          )
        }
      </QueryResult>
    </Screen>
  );
}
