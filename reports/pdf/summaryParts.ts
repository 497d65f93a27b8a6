import {sumBy} from 'es-toolkit/math/sumBy';
import type {TFunction} from 'i18next';
import {isManualOperation, type Operation} from '../../models/operation';
import {
  sumOperations,
  type OperationGroup,
  type Totals,
} from '../../models/totals';
import {formatHours} from '../../utils/durationFormatters';
import type {Localization} from '../../utils/localization';
import {formatQuantityList} from './formatters';
import {createText, type Block} from './layout/blocks';
import type {LabelledValue} from './sections';

// The parts that the daily overview and the statement share.

/** A single operation in the form that the figure columns read. */
export interface OperationItem extends OperationGroup {
  operation: Operation;
}

export function toOperationItem(operation: Operation): OperationItem {
  return {
    operation,
    key: operation.id,
    snapshot: operation.snapshot,
    operations: [operation],
    totals: sumOperations([operation]),
  };
}

export function listTotalFigures(
  {loadCount, quantities, workingTimeMs}: Totals,
  localization: Localization,
): LabelledValue[] {
  const {t, formatNumber} = localization;
  return [
    {label: t('pdf.loads', {count: loadCount}), value: formatNumber(loadCount)},
    {
      label: t('common.quantity'),
      value: formatQuantityList(quantities, localization),
    },
    {label: t('common.workingTime'), value: formatHours(workingTimeMs)},
  ];
}

/** Marks a count that does not come from GPS alone. */
export function createSourceMark(operation: Operation, t: TFunction): Block {
  const {autoCount, finalCount} = operation;
  return isManualOperation(operation)
    ? createText('mark', t('common.enteredByHand'))
    : createText(
        'mark',
        autoCount !== finalCount && t('pdf.correctedFrom', {autoCount}),
      );
}

/** Returns null unless the total quantity covers only some of the loads. */
export function describeMissingQuantity(
  operations: Operation[],
  t: TFunction,
): string | null {
  const count = sumBy(operations, ({capacity, finalCount}) =>
    capacity ? 0 : finalCount,
  );
  return count > 0 && operations.some(operation => operation.capacity)
    ? t('pdf.withoutQuantity', {count})
    : null;
}
