import type {Operation} from '../../models/operation';
import {setOperationsBilled} from '../../redux/actions/operationActions';
import {useAppDispatch, useLocalization} from '../../redux/hooks/hooks';
import {useConfirm} from '../dialogs/useConfirm';
import {useTask} from '../hooks/useTask';

/** Returns a function that asks, then marks operations as billed or not billed. */
export function useSetBilled() {
  const {t} = useLocalization();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {runTask} = useTask();

  return (operations: Operation[], isBilled: boolean) =>
    runTask(async () => {
      const action = isBilled ? 'markBilled' : 'markUnbilled';
      const isConfirmed = await confirm({
        title: t(`statement.${action}.title`, {count: operations.length}),
        message: t(`statement.${action}.message`),
        confirmLabel: t(`statement.${action}.confirm`),
      });
      if (isConfirmed) {
        await dispatch(
          setOperationsBilled(
            operations.map(({id}) => id),
            isBilled,
          ),
        );
      }
    });
}
