import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {useState} from 'react';
import {Button} from '../components/common/Button';
import {QueryResult} from '../components/common/QueryResult';
import {Screen, ScreenContent, ScreenFooter} from '../components/common/Screen';
import {useDiscardGuard} from '../components/hooks/useDiscardGuard';
import {useToday} from '../components/hooks/useNow';
import {useTask} from '../components/hooks/useTask';
import {
  OperationEditor,
  type OperationDraft,
} from '../components/operationForm/OperationEditor';
import {CountCard} from '../components/review/CountCard';
import {NoVehicleState} from '../components/vehicles/NoVehicleState';
import {useServices} from '../context/RuntimeContext';
import {
  findDefaultVehicle,
  getDefaultDetails,
} from '../models/operationDefaults';
import type {ScreenProps} from '../navigation/routes';
import {createManualOperation} from '../redux/actions/operationActions';
import {
  useGetMasterDataQuery,
  useListRecentOperationsQuery,
} from '../redux/api/recordsApi';
import {useAppDispatch, useLocalization} from '../redux/hooks/hooks';
import {createLoadCountField} from '../utils/forms/reviewForm';

const DEFAULT_START_HOUR = 8;

export function ManualOperationScreen({
  navigation,
}: ScreenProps<'ManualOperation'>) {
  const {t} = useLocalization();
  const query = useGetMasterDataQuery();
  const {data: recentOperations = []} = useListRecentOperationsQuery();
  const vehicle =
    query.data && findDefaultVehicle(query.data, recentOperations);
  // The span holds wall-clock times: the UTC offset depends on the chosen date.
  const startedAt =
    Date.parse(useToday()) + DEFAULT_START_HOUR * millisecondsInHour;
  const span = {
    startedAt,
    endedAt: startedAt + millisecondsInHour,
    utcOffsetMin: 0,
  };

  return (
    <Screen
      title={t('operationForm.manual.title')}
      description={t('operationForm.manual.description')}
      onBack={() => navigation.goBack()}>
      <QueryResult query={query}>
        {() =>
          vehicle ? (
            <ManualOperationForm
              initialDraft={{
                details: getDefaultDetails(vehicle, recentOperations),
                span,
                price: vehicle.price,
              }}
              onSaved={operationId =>
                navigation.replace('OperationDetail', {operationId})
              }
            />
          ) : (
            <ScreenContent>
              <NoVehicleState />
            </ScreenContent>
          )
        }
      </QueryResult>
    </Screen>
  );
}

interface ManualOperationFormProps {
  initialDraft: OperationDraft;
  onSaved: (operationId: string) => void;
}

function ManualOperationForm({
  initialDraft,
  onSaved,
}: ManualOperationFormProps) {
  const localization = useLocalization();
  const {t} = localization;
  const {clock} = useServices();
  const dispatch = useAppDispatch();
  const {runTask, isRunning} = useTask();
  const [editedDraft, setEditedDraft] = useState<OperationDraft | null>(null);
  const [countText, setCountText] = useState('1');
  const disableGuard = useDiscardGuard(
    editedDraft !== null || countText !== '1',
  );
  const draft = editedDraft ?? initialDraft;
  const {data: loadCount = 0, error} = createLoadCountField(
    localization,
    1,
  ).safeParse(countText);

  function toTimestamp(wallClockMs: number) {
    const estimateMs =
      wallClockMs - clock.getUtcOffsetMin(wallClockMs) * millisecondsInMinute;
    return (
      wallClockMs - clock.getUtcOffsetMin(estimateMs) * millisecondsInMinute
    );
  }

  async function saveDraft() {
    const {details, span, price} = draft;
    const operationId = await dispatch(
      createManualOperation({
        ...details,
        startedAt: toTimestamp(span.startedAt),
        endedAt: toTimestamp(span.endedAt),
        price,
        loadCount,
      }),
    );
    disableGuard();
    onSaved(operationId);
  }

  return (
    <>
      <ScreenContent>
        <CountCard
          label={t('common.loads')}
          description={t('operationForm.manual.source')}
          text={countText}
          count={loadCount}
          errorMessage={error?.issues[0]?.message}
          onChangeText={setCountText}
        />
        <OperationEditor
          draft={draft}
          isModeEditable
          onChange={setEditedDraft}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('common.save')}
          isBusy={isRunning}
          isDisabled={error !== undefined}
          onPress={() => runTask(saveDraft)}
        />
      </ScreenFooter>
    </>
  );
}
