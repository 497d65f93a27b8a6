import * as edits from '../../tracking/operationEdits';
import {createCommand} from './createCommand';

// These edit ended operations. The tracker edits the active one.

export const createManualOperation = createCommand(
  edits.createManualOperation,
  ['Operation'],
);
export const deleteEndedOperation = createCommand(edits.deleteEndedOperation, [
  'Operation',
]);
export const resolveEndedFinding = createCommand(edits.resolveEndedFinding, [
  'Operation',
]);
export const saveReview = createCommand(edits.saveReview, ['Operation']);
export const setOperationsBilled = createCommand(edits.setOperationsBilled, [
  'Operation',
]);
export const setOperationsPrice = createCommand(edits.setOperationsPrice, [
  'Operation',
]);
export const updateOperation = createCommand(edits.updateOperation, [
  'Operation',
]);
