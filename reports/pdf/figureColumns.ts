import {
  getRateAreaHa,
  type OperationGroup,
  type Totals,
} from '../../models/totals';
import {formatHours} from '../../utils/durationFormatters';
import type {Localization} from '../../utils/localization';
import {EMPTY_VALUE} from '../../utils/textFormatters';
import {formatQuantityList, formatRateList} from './formatters';
import {createText} from './layout/blocks';
import type {TableColumn} from './layout/table';

export type GroupColumn = TableColumn<OperationGroup>;

/** Returns the numeric columns that the tables share, with their total cells. */
export function createFigureColumns(
  grandTotals: Totals,
  localization: Localization,
) {
  const {t, formatNumber} = localization;

  function createColumn(
    title: string,
    widthPt: number,
    formatFigure: (totals: Totals) => string,
  ): GroupColumn {
    return {
      title,
      widthPt,
      align: 'right',
      createCell: ({totals}) =>
        createText('body', formatFigure(totals) || EMPTY_VALUE),
      totalCell: createText('strong', formatFigure(grandTotals) || EMPTY_VALUE),
    };
  }

  const rate: GroupColumn = {
    title: t('pdf.rate'),
    widthPt: 84,
    align: 'right',
    createCell: group =>
      createText(
        'body',
        formatRateList(
          group.totals.quantities,
          getRateAreaHa(group),
          localization,
        ) || EMPTY_VALUE,
      ),
  };
  return {
    loads: createColumn(t('common.loads'), 33, totals =>
      formatNumber(totals.loadCount),
    ),
    quantity: createColumn(t('common.quantity'), 84, totals =>
      formatQuantityList(totals.quantities, localization),
    ),
    rate,
    hours: createColumn(t('pdf.hours'), 48, totals =>
      formatHours(totals.workingTimeMs),
    ),
  };
}
