import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {
  toLocalDate,
  type DateRange,
  type LocalDate,
} from '../../models/localDate';
import {getPeriodRange, PERIODS, type Period} from '../../models/statement';
import {useLocalization} from '../../redux/hooks/hooks';
import {CardList} from '../common/Card';
import {ChipGroup} from '../common/ChipGroup';
import {DateTimeRow} from '../common/DateTimeRow';

interface RangeSelectorProps {
  range: DateRange;
  today: LocalDate;
  isInitiallyCustom: boolean;
  onChange: (range: DateRange) => void;
}

export function RangeSelector({
  range,
  today,
  isInitiallyCustom,
  onChange,
}: RangeSelectorProps) {
  const {t, formatDate} = useLocalization();
  const [selectedPeriod, setSelectedPeriod] = useState<Period | 'custom'>(
    isInitiallyCustom ? 'custom' : 'thisMonth',
  );
  const {startDate, endDate} = range;

  function selectPeriod(period: Period | 'custom') {
    setSelectedPeriod(period);
    if (period !== 'custom') {
      onChange(getPeriodRange(period, today));
    }
  }

  // A bound that passes the other one takes it along, so the range is never empty.
  const setStartDate = (date: LocalDate) =>
    onChange({startDate: date, endDate: date > endDate ? date : endDate});
  const setEndDate = (date: LocalDate) =>
    onChange({startDate: date < startDate ? date : startDate, endDate: date});

  return (
    <>
      <ChipGroup
        accessibilityLabel={t('statement.period')}
        values={[...PERIODS, 'custom']}
        selectedValue={selectedPeriod}
        getLabel={period => t(`statement.periods.${period}`)}
        onSelect={selectPeriod}
        hasTwoColumns
      />
      {selectedPeriod === 'custom' && (
        <CardList>
          <DateTimeRow
            mode="date"
            label={t('statement.from')}
            value={parseISO(startDate)}
            valueText={formatDate(startDate, 'short')}
            onChange={date => setStartDate(toLocalDate(date))}
          />
          <DateTimeRow
            mode="date"
            label={t('statement.to')}
            value={parseISO(endDate)}
            valueText={formatDate(endDate, 'short')}
            onChange={date => setEndDate(toLocalDate(date))}
          />
        </CardList>
      )}
    </>
  );
}
