import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {findById} from '../../models/masterData';
import {isBilled, isUnchecked} from '../../models/operation';
import type {OperationRecord} from '../../models/operationRecord';
import {sumOperations} from '../../models/totals';
import {useGetMasterDataQuery} from '../../redux/api/recordsApi';
import {useLocalization} from '../../redux/hooks/hooks';
import {joinDetails} from '../../utils/textFormatters';
import {Button} from '../common/Button';
import {layout} from '../common/layout';
import {useConfirm} from '../dialogs/useConfirm';
import {UncheckedOperationCard} from '../operate/UncheckedOperationCard';
import {TotalsCard} from '../records/TotalsCard';
import {CycleChart} from '../review/CycleChart';
import {WarningList} from '../review/WarningList';
import {VehicleCard} from '../vehicles/VehicleCard';
import {CorrectionNotice} from './CorrectionNotice';
import {OperationFacts} from './OperationFacts';
import {UnappliedFindingsNotice} from './UnappliedFindingsNotice';

export function OperationSummary({record}: {record: OperationRecord}) {
  const {t, formatDistance} = useLocalization();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {operation} = record;
  const {zone} = operation;
  const vehicle = findById(
    useGetMasterDataQuery().data?.vehicles ?? [],
    operation.vehicleId,
  );

  async function openEditor(routeName: 'EndReview' | 'OperationEdit') {
    if (
      !isBilled(operation) ||
      (await confirm(t('detail.editBilled', {returnObjects: true})))
    ) {
      navigation.navigate(routeName, {operationId: operation.id});
    }
  }

  return (
    <>
      <TotalsCard totals={sumOperations([operation])} />
      <VehicleCard
        vehicle={operation.snapshot.vehicle}
        photoPath={vehicle?.photoPath ?? null}
        description={joinDetails(
          t(`common.mode.${operation.mode}`),
          zone &&
            t('operate.repeat.zone', {radius: formatDistance(zone.radiusM)}),
        )}
      />
      {isUnchecked(operation) && (
        <UncheckedOperationCard operation={operation} />
      )}
      <CorrectionNotice record={record} />
      <UnappliedFindingsNotice record={record} />
      <WarningList operation={operation} />
      <OperationFacts operation={operation} />
      <View style={layout.buttonRow}>
        <Button
          variant="secondary"
          size="small"
          label={t('detail.editCount')}
          onPress={() => openEditor('EndReview')}
          style={layout.rowButton}
        />
        <Button
          variant="secondary"
          size="small"
          label={t('detail.editDetails')}
          onPress={() => openEditor('OperationEdit')}
          style={layout.rowButton}
        />
      </View>
      <CycleChart record={record} />
    </>
  );
}
