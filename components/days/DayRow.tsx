import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit/array/compact';
import {uniq} from 'es-toolkit/array/uniq';
import {memo} from 'react';
import {shiftLocalDate, type LocalDate} from '../../models/localDate';
import type {OperationGroup} from '../../models/totals';
import {useLocalization} from '../../redux/hooks/hooks';
import {joinDetails} from '../../utils/textFormatters';
import {ListRow} from '../common/ListRow';
import {LoadCount} from '../records/LoadCount';

interface DayRowProps {
  day: OperationGroup;
  today: LocalDate;
}

export const DayRow = memo(({day, today}: DayRowProps) => {
  const {t, formatDate} = useLocalization();
  const navigation = useNavigation();
  const {key: date, operations, totals} = day;
  const farmNames = uniq(
    compact(operations.map(({snapshot}) => snapshot.farmName)),
  );
  const relativeNames = {
    [today]: t('days.today'),
    [shiftLocalDate(today, -1)]: t('days.yesterday'),
  };

  return (
    <ListRow
      title={relativeNames[date] ?? formatDate(date, 'medium')}
      description={joinDetails(
        t('common.operationCount', {count: operations.length}),
        farmNames.length > 1
          ? t('days.farmCount', {farmCount: farmNames.length})
          : farmNames[0],
      )}
      trailing={<LoadCount count={totals.loadCount} />}
      onPress={() => navigation.navigate('DailyOverview', {date})}
    />
  );
});
