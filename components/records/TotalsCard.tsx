import {compact} from 'es-toolkit/array/compact';
import type {Totals} from '../../models/totals';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatHours} from '../../utils/durationFormatters';
import {StatisticsCard} from '../common/StatisticsCard';

export function TotalsCard({totals}: {totals: Totals}) {
  const {t, formatNumber, formatQuantity} = useLocalization();
  return (
    <StatisticsCard
      statistics={compact([
        {label: t('common.loads'), value: formatNumber(totals.loadCount)},
        totals.quantities.length > 0 && {
          label: t('common.quantity'),
          value: totals.quantities.map(formatQuantity).join('\n'),
        },
        {
          label: t('common.workingTime'),
          value: formatHours(totals.workingTimeMs),
        },
      ])}
    />
  );
}
