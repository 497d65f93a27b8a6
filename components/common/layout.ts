import {StyleSheet} from 'react-native';

/** Screen heights of rows that a long list keeps mounted. The default is 21. */
export const LIST_WINDOW_SIZE = 5;
export const SCREEN_PADDING = 16;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 14;
export const MIN_TOUCH_SIZE = 48;
export const MAIN_BUTTON_HEIGHT = 56;

export const layout = StyleSheet.create({
  fill: {flex: 1},
  fixed: {flexShrink: 0},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  /** Two `rowButton` children side by side, or stacked if their text needs it. */
  buttonRow: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  rowButton: {flexGrow: 1, flexShrink: 1, minWidth: '47%'},
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  /** Two children at opposite edges; the second wraps if they do not fit. */
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  stack: {gap: 12},
  screenContent: {flexGrow: 1, padding: SCREEN_PADDING, gap: 12},
  /** For a virtualized list whose rows join into one card. */
  listContent: {flexGrow: 1, padding: SCREEN_PADDING},
  listHeader: {gap: 12, paddingBottom: 12},
});
