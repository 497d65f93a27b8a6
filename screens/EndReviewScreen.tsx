import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../components/common/Button';
import {CircleCheck, Clock} from '../components/common/icons';
import {layout} from '../components/common/layout';
import {Notice} from '../components/common/Notice';
import {QueryResult} from '../components/common/QueryResult';
import {Screen, ScreenContent, ScreenFooter} from '../components/common/Screen';
import {SwitchRow} from '../components/common/SwitchRow';
import {useDiscardGuard} from '../components/hooks/useDiscardGuard';
import {useTask} from '../components/hooks/useTask';
import {CountingBar} from '../components/live/CountingBar';
import {useStartOperation} from '../components/operate/useStartOperation';
import {CycleChart} from '../components/review/CycleChart';
import {FinalCountCard} from '../components/review/FinalCountCard';
import {FindingList} from '../components/review/FindingList';
import {useReviewForm} from '../components/review/useReviewForm';
import {WarningList} from '../components/review/WarningList';
import {reviewLoads} from '../counting/reviewLoads';
import {findEarlierEnd} from '../models/forgottenEnd';
import {isManualOperation, isUnchecked} from '../models/operation';
import type {OperationRecord} from '../models/operationRecord';
import type {ScreenProps} from '../navigation/routes';
import {
  resolveEndedFinding,
  saveReview,
} from '../redux/actions/operationActions';
import {useGetOperationRecordQuery} from '../redux/api/recordsApi';
import {
  useAppDispatch,
  useAppSelector,
  useLocalization,
} from '../redux/hooks/hooks';
import {selectLiveCount} from '../redux/slices/liveSlice';
import {formatOperationTitle, joinDetails} from '../utils/textFormatters';

export function EndReviewScreen({navigation, route}: ScreenProps<'EndReview'>) {
  const {t, formatTimeRange} = useLocalization();
  const query = useGetOperationRecordQuery(route.params.operationId);
  const operation = query.data?.operation;

  return (
    <Screen
      title={t('review.title')}
      description={
        operation
          ? joinDetails(
              formatOperationTitle(operation, t),
              formatTimeRange(operation),
            )
          : ' '
      }
      onBack={() => navigation.goBack()}>
      <QueryResult query={query}>
        {record => <ReviewContent record={record} navigation={navigation} />}
      </QueryResult>
    </Screen>
  );
}

function ReviewContent({
  record,
  navigation,
}: Pick<ScreenProps<'EndReview'>, 'navigation'> & {record: OperationRecord}) {
  const {operation} = record;
  const {t, formatTime} = useLocalization();
  const dispatch = useAppDispatch();
  const {runTask, isRunning} = useTask();
  const isAnotherActive = useAppSelector(selectLiveCount) !== null;
  const form = useReviewForm(operation.finalCount);
  const [isEndedEarlier, setIsEndedEarlier] = useState(false);
  const disableGuard = useDiscardGuard(form.isCountChanged || isEndedEarlier);
  const {continueOperation, isStarting} = useStartOperation(disableGuard);
  const earlierEndAt = findEarlierEnd(record);
  const isFirstSave = isUnchecked(operation);

  async function saveOperation() {
    const endedAt = isEndedEarlier && earlierEndAt ? earlierEndAt : undefined;
    await dispatch(
      saveReview(operation.id, {
        finalCount: form.finalCount,
        reason: form.reason,
        endedAt,
      }),
    );
    disableGuard();
    if (isFirstSave && isAnotherActive) {
      // After "Next field" the driver returns to the running count.
      navigation.goBack();
    } else {
      navigation.popTo('OperationDetail', {operationId: operation.id});
    }
  }

  return (
    <>
      <ScreenContent>
        <CycleChart record={record} />
        <FindingList
          findings={reviewLoads(record)}
          utcOffsetMin={operation.utcOffsetMin}
          onResolve={(findingKey, isApplied) =>
            dispatch(resolveEndedFinding(operation.id, findingKey, isApplied))
          }
        />
        <WarningList operation={operation} />
        {operation.warnings.length === 0 && !isManualOperation(operation) && (
          <Notice
            tone="success"
            icon={CircleCheck}
            title={t(
              record.gaps.length === 0
                ? 'review.goodSignal'
                : 'review.noWarnings',
            )}
          />
        )}
        {earlierEndAt !== null && (
          <Notice
            tone="info"
            icon={Clock}
            title={t('review.forgottenEnd.title')}>
            <SwitchRow
              label={t('review.forgottenEnd.option', {
                time: formatTime(earlierEndAt, operation.utcOffsetMin),
              })}
              value={isEndedEarlier}
              onChange={setIsEndedEarlier}
            />
          </Notice>
        )}
        <FinalCountCard operation={operation} form={form} />
      </ScreenContent>
      <CountingBar
        onPress={() => navigation.popTo('Tabs', {screen: 'Operate'})}
      />
      <ScreenFooter>
        <View style={layout.buttonRow}>
          {isFirstSave && !isAnotherActive && (
            <Button
              variant="secondary"
              label={t('review.continueCounting')}
              isBusy={isStarting}
              onPress={() => continueOperation(operation.id)}
              style={layout.rowButton}
            />
          )}
          <Button
            label={t('common.save')}
            isBusy={isRunning}
            isDisabled={!form.isValid}
            onPress={() => runTask(saveOperation)}
            style={layout.rowButton}
          />
        </View>
      </ScreenFooter>
    </>
  );
}
