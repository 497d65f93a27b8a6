import type {PropsWithChildren} from 'react';
import {useLocalization} from '../../redux/hooks/hooks';
import {Button} from '../common/Button';
import {layout} from '../common/layout';
import {Dialog, DialogContent} from './Dialog';

interface FormDialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  onDone: () => void;
  onCancel: () => void;
}

export function FormDialog({
  title,
  message,
  onDone,
  onCancel,
  children,
}: FormDialogProps) {
  const {t} = useLocalization();
  return (
    <Dialog
      title={title}
      onCancel={onCancel}
      mainButton={
        <Button
          label={t('common.done')}
          onPress={onDone}
          style={layout.rowButton}
        />
      }>
      <DialogContent message={message}>{children}</DialogContent>
    </Dialog>
  );
}
