import {Button} from '../common/Button';
import {Trash2} from '../common/icons';
import {useConfirmDeletion, type Deletion} from './useConfirmDeletion';

export function DeleteButton({label, ...deletion}: Deletion & {label: string}) {
  const confirmDeletion = useConfirmDeletion();
  return (
    <Button
      variant="dangerSecondary"
      icon={Trash2}
      label={label}
      onPress={() => confirmDeletion(deletion)}
    />
  );
}
