import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, Modal, type AppStateStatus} from 'react-native';
import type {Services} from '../../services/Services';

/** Covers a query, the render of its result, and the queries that this starts. */
const UPDATE_ROUND_COUNT = 3;
const UPDATE_ROUND_MS = 50;

export async function flushUpdates() {
  for (let index = 0; index < UPDATE_ROUND_COUNT; index += 1) {
    // The native side reports this on a phone.
    screen
      .UNSAFE_queryAllByType(Modal)
      .forEach(modal => fireEvent(modal, 'show'));
    await act(() => jest.advanceTimersByTimeAsync(UPDATE_ROUND_MS));
  }
}

/** Returns the last match, which is in the open dialog if there is one. */
export function getControl(name: string | RegExp) {
  return screen.getAllByRole(/button|radio$|switch|^tab$/, {name}).at(-1)!;
}

/** Taps each named control in turn. */
export async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(getControl(name));
    await flushUpdates();
  }
}

export async function doubleTap(name: string) {
  const control = getControl(name);
  fireEvent.press(control);
  fireEvent.press(control);
  await flushUpdates();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text);
  await flushUpdates();
}

/** Opens the picker of the row `label`, and confirms `localIsoTime` in it. */
export async function pickDateTime(
  {DateTimePicker}: Pick<Services, 'DateTimePicker'>,
  label: string,
  localIsoTime: string,
) {
  await tap(label);
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'confirm',
    new Date(localIsoTime),
  );
  await flushUpdates();
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach(listener => listener(state)));
  await flushUpdates();
}
