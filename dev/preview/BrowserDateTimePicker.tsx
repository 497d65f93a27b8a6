import {format, parse} from 'date-fns';
import type {DateTimePickerProps} from '../../services/DateTimePicker';

const INPUT_FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

function showModal(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

export function BrowserDateTimePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  function submitForm(form: FormData) {
    onConfirm(parse(form.get('value') as string, INPUT_FORMATS[mode], value));
  }

  return (
    <dialog ref={showModal} onCancel={onCancel}>
      <form action={submitForm}>
        <input
          required
          name="value"
          aria-label={mode}
          type={mode}
          defaultValue={format(value, INPUT_FORMATS[mode])}
        />{' '}
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>{' '}
        <button>{confirmLabel}</button>
      </form>
    </dialog>
  );
}
