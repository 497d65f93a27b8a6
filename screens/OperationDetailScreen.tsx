import {FlatList} from 'react-native';
import {CardSegment} from '../components/common/Card';
import {IconButton} from '../components/common/IconButton';
import {Trash2} from '../components/common/icons';
import {layout, LIST_WINDOW_SIZE} from '../components/common/layout';
import {QueryResult} from '../components/common/QueryResult';
import {Screen} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {OperationSummary} from '../components/detail/OperationSummary';
import {TimelineRow} from '../components/detail/TimelineRow';
import {useConfirmDeletion} from '../components/dialogs/useConfirmDeletion';
import {PdfFooter} from '../components/export/PdfFooter';
import type {Operation} from '../models/operation';
import type {OperationRecord} from '../models/operationRecord';
import {listTimeline} from '../models/timeline';
import type {ScreenProps} from '../navigation/routes';
import {deleteEndedOperation} from '../redux/actions/operationActions';
import {useGetOperationRecordQuery} from '../redux/api/recordsApi';
import {useAppDispatch, useLocalization} from '../redux/hooks/hooks';
import {exportOperationPdf} from '../reports/pdf/exportPdf';
import {formatOperationTitle, joinDetails} from '../utils/textFormatters';

export function OperationDetailScreen({
  navigation,
  route,
}: ScreenProps<'OperationDetail'>) {
  const {operationId} = route.params;
  const {t, formatDate} = useLocalization();
  const dispatch = useAppDispatch();
  const confirmDeletion = useConfirmDeletion();
  const query = useGetOperationRecordQuery(operationId);
  const operation = query.data?.operation;

  const deleteIfConfirmed = ({finalCount, billedAt}: Operation) =>
    confirmDeletion({
      question: t(
        billedAt === null ? 'detail.delete.title' : 'detail.delete.billedTitle',
      ),
      consequence: t('detail.delete.message', {count: finalCount}),
      async onDelete() {
        await dispatch(deleteEndedOperation(operationId));
        navigation.goBack();
      },
    });

  return (
    <Screen
      title={operation ? formatOperationTitle(operation, t) : t('detail.title')}
      description={
        operation
          ? joinDetails(
              operation.snapshot.fieldName && operation.snapshot.farmName,
              formatDate(operation.localDate, 'medium'),
            )
          : ' '
      }
      onBack={() => navigation.goBack()}
      accessory={
        operation && (
          <IconButton
            icon={Trash2}
            color="onHeader"
            accessibilityLabel={t('detail.delete.button')}
            onPress={() => deleteIfConfirmed(operation)}
          />
        )
      }>
      <QueryResult query={query}>
        {record => <DetailContent record={record} />}
      </QueryResult>
    </Screen>
  );
}

function DetailContent({record}: {record: OperationRecord}) {
  const {t} = useLocalization();
  const {operation} = record;
  const entries = listTimeline(record);

  return (
    <>
      <FlatList
        data={entries}
        // The summary fills the first screen.
        initialNumToRender={2}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={layout.listContent}
        ListHeaderComponentStyle={layout.listHeader}
        ListHeaderComponent={
          <>
            <OperationSummary record={record} />
            {entries.length > 0 && (
              <SectionTitle>{t('detail.events')}</SectionTitle>
            )}
          </>
        }
        renderItem={({item, index}) => (
          <CardSegment index={index} rowCount={entries.length}>
            <TimelineRow entry={item} utcOffsetMin={operation.utcOffsetMin} />
          </CardSegment>
        )}
      />
      <PdfFooter
        createPdf={context => exportOperationPdf(context, operation.id)}
      />
    </>
  );
}
