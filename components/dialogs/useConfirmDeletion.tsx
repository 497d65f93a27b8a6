import {useLocalization} from '../../redux/hooks/hooks';
import {Button} from '../common/Button';
import {layout} from '../common/layout';
import {useTask} from '../hooks/useTask';
import {Dialog, DialogContent} from './Dialog';
import {useOpenDialog, type DialogProps} from './DialogProvider';

export interface Deletion {
  question: string;
  consequence: string;
  onDelete: () => Promise<void>;
}

/** Returns a function that asks `question`, and calls `onDelete` if confirmed. */
export function useConfirmDeletion() {
  const openDialog = useOpenDialog();
  return (deletion: Deletion) =>
    openDialog<void>(dialogProps => (
      <DeletionDialog {...deletion} {...dialogProps} />
    ));
}

/** Stays open until the deletion has succeeded. */
function DeletionDialog({
  question,
  consequence,
  onDelete,
  onSubmit,
  onCancel,
}: Deletion & DialogProps<void>) {
  const {t} = useLocalization();
  const {runTask, isRunning} = useTask();
  return (
    <Dialog
      title={question}
      onCancel={onCancel}
      mainButton={
        <Button
          variant="danger"
          label={t('common.delete')}
          isBusy={isRunning}
          onPress={() => runTask(() => onDelete().then(onSubmit))}
          style={layout.rowButton}
        />
      }>
      <DialogContent message={consequence} />
    </Dialog>
  );
}
