import {parseISO} from 'date-fns/parseISO';
import {getLocalDate, toLocalDate, toWallClock} from '../../models/localDate';
import {
  setSpanDate,
  setSpanEnd,
  setSpanStart,
  type TimeOfDay,
  type TimeSpan,
} from '../../models/timeSpan';
import {useLocalization} from '../../redux/hooks/hooks';
import {joinDetails} from '../../utils/textFormatters';
import {CardList} from '../common/Card';
import {DateTimeRow} from '../common/DateTimeRow';

/** The picker works in the device's time zone, which may not be the record's. */
function toPickerDate(timestampMs: number, utcOffsetMin: number): Date {
  return parseISO(
    toWallClock(timestampMs, utcOffsetMin).toISOString().slice(0, 16),
  );
}

function toTimeOfDay(date: Date): TimeOfDay {
  return {hours: date.getHours(), minutes: date.getMinutes()};
}

export function TimeSpanCard({
  span,
  onChange,
}: {
  span: TimeSpan;
  onChange: (span: TimeSpan) => void;
}) {
  const {t, formatDate, formatTime} = useLocalization();
  const {startedAt, endedAt, utcOffsetMin} = span;
  const startDate = getLocalDate(startedAt, utcOffsetMin);
  const endDate = getLocalDate(endedAt, utcOffsetMin);

  return (
    <CardList>
      <DateTimeRow
        mode="date"
        label={t('operationForm.date')}
        value={toPickerDate(startedAt, utcOffsetMin)}
        valueText={formatDate(startDate, 'short')}
        onChange={date => onChange(setSpanDate(span, toLocalDate(date)))}
      />
      <DateTimeRow
        mode="time"
        label={t('operationForm.start')}
        value={toPickerDate(startedAt, utcOffsetMin)}
        valueText={formatTime(startedAt, utcOffsetMin)}
        onChange={date => onChange(setSpanStart(span, toTimeOfDay(date)))}
      />
      <DateTimeRow
        mode="time"
        label={t('operationForm.end')}
        value={toPickerDate(endedAt, utcOffsetMin)}
        valueText={joinDetails(
          endDate !== startDate && formatDate(endDate, 'short'),
          formatTime(endedAt, utcOffsetMin),
        )}
        onChange={date => onChange(setSpanEnd(span, toTimeOfDay(date)))}
      />
    </CardList>
  );
}
