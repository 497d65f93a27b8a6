import {StyleSheet, View} from 'react-native';
import {isBilled, isUnchecked, type Operation} from '../../models/operation';
import {getCharge} from '../../models/operationFigures';
import {groupByPrice} from '../../models/statement';
import {sumOperations} from '../../models/totals';
import {setOperationsPrice} from '../../redux/actions/operationActions';
import {useAppDispatch, useLocalization} from '../../redux/hooks/hooks';
import {formatVehicleName} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {CardList} from '../common/Card';
import {Check, Undo2} from '../common/icons';
import {layout} from '../common/layout';
import {useTask} from '../hooks/useTask';
import {PriceRow} from '../operationForm/PriceRow';
import {useSetBilled} from './useSetBilled';

/** The prices of the unbilled operations, the amount, and the billed mark. */
export function BillingCard({operations}: {operations: Operation[]}) {
  const {t, formatCharges} = useLocalization();
  const dispatch = useAppDispatch();
  const {runTask} = useTask();
  const setBilled = useSetBilled();
  const {charges} = sumOperations(operations);
  const unbilled = operations.filter(operation => !isBilled(operation));
  const unpricedCount = operations.filter(
    operation => getCharge(operation) === null,
  ).length;
  const uncheckedCount = operations.filter(isUnchecked).length;

  return (
    <CardList>
      {groupByPrice(unbilled).map(group => (
        <PriceRow
          key={group.key}
          label={formatVehicleName(group.snapshot.vehicle, t)}
          placeholder={t('statement.setPrice')}
          message={t('statement.priceMessage', {
            count: group.operations.length,
          })}
          price={group.operations[0]?.price ?? null}
          unit={group.totals.quantities[0]?.unit}
          onChange={price =>
            runTask(() =>
              dispatch(
                setOperationsPrice(
                  group.operations.map(({id}) => id),
                  price,
                ),
              ),
            )
          }
        />
      ))}
      <View style={styles.total}>
        {charges.length > 0 && (
          <View accessible style={layout.spacedRow}>
            <AppText variant="heading">
              {t(unbilled.length > 0 ? 'common.amount' : 'common.billed')}
            </AppText>
            <AppText variant="figure">{formatCharges(charges)}</AppText>
          </View>
        )}
        {operations.some(({price}) => price !== null) && unpricedCount > 0 && (
          <AppText variant="label" color="warning">
            {t('statement.unpriced', {count: unpricedCount})}
          </AppText>
        )}
        {uncheckedCount > 0 && (
          <AppText variant="label" color="warning">
            {t('statement.unchecked', {count: uncheckedCount})}
          </AppText>
        )}
        {unbilled.length > 0 ? (
          <Button
            variant="secondary"
            size="small"
            icon={Check}
            label={t('statement.markBilled.button')}
            onPress={() => setBilled(unbilled, true)}
          />
        ) : (
          <Button
            variant="secondary"
            size="small"
            icon={Undo2}
            label={t('statement.markUnbilled.button')}
            onPress={() => setBilled(operations, false)}
          />
        )}
      </View>
    </CardList>
  );
}

const styles = StyleSheet.create({
  total: {gap: 8, paddingVertical: 14},
});
