import {
  createContext,
  Fragment,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Keyboard} from 'react-native';
import {useRequiredContext} from '../../context/useRequiredContext';
import {createId} from '../../models/entity';
import {DialogOverlay} from './DialogOverlay';
import {FailureBanner} from './FailureProvider';

/** The callbacks through which a dialog closes itself. */
export interface DialogProps<Result> {
  onSubmit: (result: Result) => void;
  onCancel: () => void;
}

/** Resolves with the dialog's result, or with undefined if it is cancelled. */
type OpenDialog = <Result>(
  renderDialog: (props: DialogProps<Result>) => ReactNode,
) => Promise<Result | undefined>;

interface OpenedDialog {
  id: string;
  element: ReactNode;
  onCancel: () => void;
}

const DialogContext = createContext<OpenDialog | null>(null);

export function useOpenDialog(): OpenDialog {
  return useRequiredContext(DialogContext, 'DialogContext');
}

/** All dialogs share one Modal: iOS cannot present one while another closes. */
export function DialogProvider({children}: PropsWithChildren) {
  const [dialog, setDialog] = useState<OpenedDialog | null>(null);

  const openDialog = useCallback(
    async <Result,>(
      renderDialog: (props: DialogProps<Result>) => ReactNode,
    ) => {
      Keyboard.dismiss();
      const result = await new Promise<Result | undefined>(resolve => {
        const onCancel = () => resolve(undefined);
        setDialog({
          id: createId(),
          element: renderDialog({onSubmit: resolve, onCancel}),
          onCancel,
        });
      });
      setDialog(null);
      return result;
    },
    [],
  );

  return (
    <DialogContext value={openDialog}>
      {children}
      {dialog ? (
        <DialogOverlay onRequestClose={dialog.onCancel}>
          <Fragment key={dialog.id}>{dialog.element}</Fragment>
        </DialogOverlay>
      ) : (
        <FailureBanner />
      )}
    </DialogContext>
  );
}
