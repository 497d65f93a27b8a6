import './mockNativeLibraries';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {DateTimePickerProps} from '../../services/DateTimePicker';
import {AndroidDateTimePicker} from '../../services/native/AndroidDateTimePicker';
import {IosDateTimePicker} from '../../services/native/IosDateTimePicker';
import {androidPickerDialog, IosPickerView} from './mocks/dialogs';
import {getLastCall} from './mocks/mockFunction';

const SELECTED_DATE = new Date('2027-03-20T12:00:00Z');
const CHANGE_EVENT = {
  nativeEvent: {timestamp: SELECTED_DATE.getTime(), utcOffset: 0},
};

function buildProps(): DateTimePickerProps {
  return {
    mode: 'date',
    value: new Date('2027-03-17T12:00:00Z'),
    locale: 'en-GB',
    colorScheme: 'light',
    confirmLabel: 'OK',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

describe('Android', () => {
  test('opens the dialog once, however often it renders', () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    screen.rerender(<AndroidDateTimePicker {...buildProps()} />);

    expect(androidPickerDialog.open.mock.calls).toMatchObject([
      [{mode: 'date', value: props.value, positiveButton: {label: 'OK'}}],
    ]);
  });

  test('confirms through the latest callback', () => {
    const latestProps = buildProps();
    render(<AndroidDateTimePicker {...buildProps()} />);
    screen.rerender(<AndroidDateTimePicker {...latestProps} />);
    const [dialog] = getLastCall(androidPickerDialog.open);

    dialog.onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(latestProps.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test.each(['onDismiss', 'onError'] as const)(
    'cancels on %s',
    callbackName => {
      const props = buildProps();
      render(<AndroidDateTimePicker {...props} />);
      const [dialog] = getLastCall(androidPickerDialog.open);

      dialog[callbackName]?.(new Error('No activity'));

      expect(props.onCancel).toHaveBeenCalledTimes(1);
    },
  );

  test('closes the dialog when it unmounts', () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    screen.unmount();

    expect(androidPickerDialog.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('iOS', () => {
  function selectDate() {
    const props = buildProps();
    render(<IosDateTimePicker {...props} />);
    const [view] = getLastCall(IosPickerView);
    act(() => view.onValueChange?.(CHANGE_EVENT, SELECTED_DATE));
    return props;
  }

  test('returns the selection on confirm', () => {
    const props = selectDate();

    fireEvent.press(screen.getByRole('button', {name: 'OK'}));

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('discards the selection on cancel', () => {
    const props = selectDate();

    fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
