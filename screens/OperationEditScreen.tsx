import {useState} from 'react';
import {Button} from '../components/common/Button';
import {QueryResult} from '../components/common/QueryResult';
import {Screen, ScreenContent, ScreenFooter} from '../components/common/Screen';
import {useDiscardGuard} from '../components/hooks/useDiscardGuard';
import {useTask} from '../components/hooks/useTask';
import {
  OperationEditor,
  type OperationDraft,
} from '../components/operationForm/OperationEditor';
import {isManualOperation, type Operation} from '../models/operation';
import {getOperationDetails} from '../models/operationDefaults';
import type {ScreenProps} from '../navigation/routes';
import {updateOperation} from '../redux/actions/operationActions';
import {useGetOperationRecordQuery} from '../redux/api/recordsApi';
import {useAppDispatch, useLocalization} from '../redux/hooks/hooks';

export function OperationEditScreen({
  navigation,
  route,
}: ScreenProps<'OperationEdit'>) {
  const {t} = useLocalization();
  const query = useGetOperationRecordQuery(route.params.operationId);
  const closeScreen = () => navigation.goBack();

  return (
    <Screen
      title={t('detail.editDetails')}
      description={t('operationForm.editDescription')}
      onBack={closeScreen}>
      <QueryResult query={query}>
        {({operation}) => (
          <OperationEditForm operation={operation} onDone={closeScreen} />
        )}
      </QueryResult>
    </Screen>
  );
}

function toDraft(operation: Operation): OperationDraft {
  const {startedAt, endedAt, utcOffsetMin, price} = operation;
  return {
    details: getOperationDetails(operation),
    span: {startedAt, endedAt: endedAt ?? startedAt, utcOffsetMin},
    price,
  };
}

function OperationEditForm({
  operation,
  onDone,
}: {
  operation: Operation;
  onDone: () => void;
}) {
  const {t} = useLocalization();
  const dispatch = useAppDispatch();
  const {runTask, isRunning} = useTask();
  const [editedDraft, setEditedDraft] = useState<OperationDraft | null>(null);
  const disableGuard = useDiscardGuard(editedDraft !== null);
  const draft = editedDraft ?? toDraft(operation);

  async function saveDraft() {
    const {startedAt, endedAt} = draft.span;
    await dispatch(
      updateOperation(operation.id, {
        ...draft.details,
        startedAt,
        endedAt,
        price: draft.price,
      }),
    );
    disableGuard();
    onDone();
  }

  return (
    <>
      <ScreenContent>
        <OperationEditor
          draft={draft}
          isModeEditable={isManualOperation(operation)}
          onChange={setEditedDraft}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('common.save')}
          isBusy={isRunning}
          onPress={() => runTask(saveDraft)}
        />
      </ScreenFooter>
    </>
  );
}
