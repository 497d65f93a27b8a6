import {Button} from '../common/Button';
import {layout} from '../common/layout';
import {Dialog, DialogContent} from './Dialog';
import {useOpenDialog} from './DialogProvider';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that asks a question and resolves with the answer. */
export function useConfirm() {
  const openDialog = useOpenDialog();

  return async ({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
  }: Confirmation) => {
    const isConfirmed = await openDialog<true>(({onSubmit, onCancel}) => (
      <Dialog
        title={title}
        cancelLabel={cancelLabel}
        onCancel={onCancel}
        mainButton={
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onSubmit(true)}
            style={layout.rowButton}
          />
        }>
        <DialogContent message={message} />
      </Dialog>
    ));
    return isConfirmed ?? false;
  };
}
