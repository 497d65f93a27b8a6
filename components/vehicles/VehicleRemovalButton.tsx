import {useServices} from '../../context/RuntimeContext';
import type {Vehicle} from '../../models/vehicle';
import {deleteVehicle} from '../../redux/actions/vehicleActions';
import {useHasVehicleOperationsQuery} from '../../redux/api/recordsApi';
import {
  useAppDispatch,
  useAppSelector,
  useLocalization,
} from '../../redux/hooks/hooks';
import {selectLiveOperation} from '../../redux/slices/liveSlice';
import {formatVehicleName} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Archive, ArchiveRestore, CircleDot} from '../common/icons';
import {Notice} from '../common/Notice';
import {DeleteButton} from '../dialogs/DeleteButton';

interface VehicleRemovalButtonProps {
  vehicle: Vehicle;
  onArchivedAtChange: (archivedAt: number | null) => void;
  onDeleted: () => void;
}

/** Offers restore, archive or delete, whichever the vehicle's history allows. */
export function VehicleRemovalButton({
  vehicle,
  onArchivedAtChange,
  onDeleted,
}: VehicleRemovalButtonProps) {
  const {t} = useLocalization();
  const {clock} = useServices();
  const dispatch = useAppDispatch();
  const {data: hasOperations} = useHasVehicleOperationsQuery(vehicle.id);
  const isCounting = useAppSelector(
    state =>
      selectLiveOperation(state)?.record.operation.vehicleId === vehicle.id,
  );

  async function deleteAndClose() {
    await dispatch(deleteVehicle(vehicle));
    onDeleted();
  }

  if (isCounting) {
    return (
      <Notice
        tone="info"
        icon={CircleDot}
        title={t('vehicles.counting.title')}
        message={t('vehicles.counting.message')}
      />
    );
  }
  if (vehicle.archivedAt !== null) {
    return (
      <Button
        variant="secondary"
        icon={ArchiveRestore}
        label={t('vehicles.restore')}
        onPress={() => onArchivedAtChange(null)}
      />
    );
  }
  if (hasOperations === false) {
    return (
      <DeleteButton
        label={t('vehicles.delete.button')}
        question={t('vehicles.delete.title')}
        consequence={t('vehicles.delete.message', {
          name: formatVehicleName(vehicle, t),
        })}
        onDelete={deleteAndClose}
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={Archive}
        label={t('vehicles.archive')}
        onPress={() => onArchivedAtChange(clock.now())}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        {t('vehicles.archiveHint')}
      </AppText>
    </>
  );
}
