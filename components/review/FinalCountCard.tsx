import {View} from 'react-native';
import {isManualOperation, type Operation} from '../../models/operation';
import {getTotalQuantity} from '../../models/operationFigures';
import {useLocalization} from '../../redux/hooks/hooks';
import {joinDetails} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {ChipGroup} from '../common/ChipGroup';
import {layout} from '../common/layout';
import {TextField} from '../common/TextField';
import {CountCard} from './CountCard';
import type {ReviewForm} from './useReviewForm';

export function FinalCountCard({
  operation,
  form,
}: {
  operation: Operation;
  form: ReviewForm;
}) {
  const {t, formatQuantity, formatRate} = useLocalization();
  const {autoCount, capacity, snapshot} = operation;
  const {finalCount} = form;
  const quantity = getTotalQuantity({capacity, finalCount});

  function describeSource() {
    const difference = operation.finalCount - autoCount;
    if (isManualOperation(operation)) {
      return t('common.enteredByHand');
    }
    if (difference === 0) {
      return t('review.source.gps', {autoCount});
    }
    return t(difference > 0 ? 'review.source.added' : 'review.source.removed', {
      autoCount,
      difference: Math.abs(difference),
    });
  }

  return (
    <CountCard
      label={t('review.finalCount')}
      description={describeSource()}
      text={form.countText}
      count={finalCount}
      errorMessage={form.countError}
      onChangeText={form.setCountText}>
      {form.isCountChanged && (
        <>
          <TextField
            label={t('review.reason', {oldCount: operation.finalCount})}
            value={form.reason}
            onChangeText={form.setReason}
            errorMessage={form.reasonError}
          />
          <ChipGroup
            accessibilityLabel={t('review.commonReasons')}
            values={Object.values(
              t(
                finalCount > operation.finalCount
                  ? 'review.increaseReasons'
                  : 'review.decreaseReasons',
                {returnObjects: true},
              ),
            )}
            selectedValue={form.reason}
            onSelect={form.setReason}
          />
        </>
      )}
      {capacity && quantity && (
        <View style={layout.spacedRow}>
          <AppText variant="caption" color="textMuted">
            {finalCount} × {formatQuantity(capacity)}
          </AppText>
          <AppText variant="bodyStrong">
            {joinDetails(
              formatQuantity(quantity),
              snapshot.areaHa !== null && formatRate(quantity, snapshot.areaHa),
            )}
          </AppText>
        </View>
      )}
    </CountCard>
  );
}
