import {useState, type ReactNode} from 'react';
import {useLocalization} from '../../redux/hooks/hooks';
import type {DialogProps} from './DialogProvider';
import {OptionDialog, type Option} from './OptionDialog';

interface CreatableOptionDialogProps extends DialogProps<string | null> {
  title: string;
  options: Option<string>[];
  selectedId: string | null;
  addLabel: string;
  /** Renders the dialog that creates a record. `name` is the search text. */
  renderForm: (name: string) => ReactNode;
}

/** Chooses a record, none, or a new one. Without records it opens the form. */
export function CreatableOptionDialog({
  title,
  options,
  selectedId,
  addLabel,
  renderForm,
  ...dialogProps
}: CreatableOptionDialogProps) {
  const {t} = useLocalization();
  const [newName, setNewName] = useState(options.length === 0 ? '' : null);

  return newName === null ? (
    <OptionDialog
      title={title}
      options={[...options, {value: null, label: t('common.none')}]}
      selectedValue={selectedId}
      addAction={{label: addLabel, onPress: setNewName}}
      {...dialogProps}
    />
  ) : (
    renderForm(newName)
  );
}
