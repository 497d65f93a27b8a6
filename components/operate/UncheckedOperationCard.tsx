import {useNavigation} from '@react-navigation/native';
import type {Operation} from '../../models/operation';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatFieldName, joinDetails} from '../../utils/textFormatters';
import {Button} from '../common/Button';
import {ClipboardCheck} from '../common/icons';
import {Notice} from '../common/Notice';

/** Leads back to an End Review that was closed without Save. */
export function UncheckedOperationCard({operation}: {operation: Operation}) {
  const {t, formatDate} = useLocalization();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      icon={ClipboardCheck}
      title={t('review.unchecked')}
      message={joinDetails(
        formatFieldName(operation.snapshot, t),
        formatDate(operation.localDate, 'medium'),
        t('common.loadCount', {count: operation.finalCount}),
      )}>
      <Button
        variant="secondary"
        size="small"
        label={t('review.title')}
        onPress={() =>
          navigation.navigate('EndReview', {operationId: operation.id})
        }
      />
    </Notice>
  );
}
