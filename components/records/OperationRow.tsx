import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {
  isBilled,
  isManualOperation,
  isUnchecked,
  type Operation,
} from '../../models/operation';
import {getTotalQuantity} from '../../models/operationFigures';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatOperationTitle, joinDetails} from '../../utils/textFormatters';
import {ListRow} from '../common/ListRow';
import {LoadCount} from './LoadCount';

interface OperationRowProps {
  operation: Operation;
  /** The time range or the date, whichever tells the list's operations apart. */
  timeText: string;
}

export const OperationRow = memo(({operation, timeText}: OperationRowProps) => {
  const {t, formatQuantity} = useLocalization();
  const navigation = useNavigation();
  const quantity = getTotalQuantity(operation);
  const isCorrected = operation.finalCount !== operation.autoCount;

  return (
    <ListRow
      title={formatOperationTitle(operation, t)}
      description={joinDetails(
        timeText,
        quantity && formatQuantity(quantity),
        isManualOperation(operation)
          ? t('days.mark.manual')
          : isCorrected && t('days.mark.corrected'),
        isUnchecked(operation) && t('days.mark.unchecked'),
        isBilled(operation) && t('days.mark.billed'),
      )}
      trailing={<LoadCount count={operation.finalCount} />}
      onPress={() =>
        navigation.navigate('OperationDetail', {operationId: operation.id})
      }
    />
  );
});
