import {useLocalization} from '../../redux/hooks/hooks';
import {Button} from '../common/Button';
import {Trash2} from '../common/icons';
import {useTask} from '../hooks/useTask';
import {useConfirm} from './useConfirm';

interface DeleteButtonProps {
  label: string;
  question: string;
  consequence: string;
  onDelete: () => Promise<void>;
}

/** Calls `onDelete` after the user has confirmed `question`. */
export function DeleteButton({
  label,
  question,
  consequence,
  onDelete,
}: DeleteButtonProps) {
  const {t} = useLocalization();
  const confirm = useConfirm();
  const {runTask, isRunning} = useTask();

  async function deleteIfConfirmed() {
    const isConfirmed = await confirm({
      title: question,
      message: consequence,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runTask(onDelete);
    }
  }

  return (
    <Button
      variant="dangerSecondary"
      icon={Trash2}
      label={label}
      isBusy={isRunning}
      onPress={deleteIfConfirmed}
    />
  );
}
