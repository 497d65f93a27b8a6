import {uniq} from 'es-toolkit/array/uniq';
import type {PropsWithChildren} from 'react';
import {
  findById,
  listVehiclesInUse,
  type MasterData,
} from '../../models/masterData';
import type {OperationDetails} from '../../models/operation';
import {listRecentValues} from '../../models/operationDefaults';
import type {Vehicle} from '../../models/vehicle';
import {useListRecentOperationsQuery} from '../../redux/api/recordsApi';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatVehicleName} from '../../utils/textFormatters';
import {CardList} from '../common/Card';
import {EditableRow} from '../dialogs/EditableRow';
import {OptionDialog} from '../dialogs/OptionDialog';
import {CapacityRow} from './CapacityRow';
import {FarmRow} from './FarmRow';
import {FieldRow} from './FieldRow';
import {ModeSelector} from './ModeSelector';
import {NameRow} from './NameRow';

const MAX_MATERIAL_SUGGESTION_COUNT = 8;

interface OperationDetailsFormProps extends PropsWithChildren {
  masterData: MasterData;
  details: OperationDetails;
  /** False once GPS has counted by the mode. */
  isModeEditable: boolean;
  onChange: (changes: Partial<OperationDetails>) => void;
  onVehicleChange: (vehicle: Vehicle) => void;
}

/** `children` are further rows for the last card. */
export function OperationDetailsForm({
  masterData,
  details,
  isModeEditable,
  onChange,
  onVehicleChange,
  children,
}: OperationDetailsFormProps) {
  const {t} = useLocalization();
  const {data: recentOperations = []} = useListRecentOperationsQuery();
  const vehicle = findById(masterData.vehicles, details.vehicleId);
  const vehicleOptions = listVehiclesInUse(masterData).map(value => ({
    value,
    label: formatVehicleName(value, t),
    description: value.plate,
  }));
  const materials = uniq([
    ...listRecentValues(recentOperations, 'material'),
    ...Object.values(t('operationForm.commonMaterials', {returnObjects: true})),
  ]);

  return (
    <>
      {isModeEditable && (
        <ModeSelector
          selectedMode={details.mode}
          onSelect={mode => onChange({mode})}
        />
      )}
      <CardList>
        <EditableRow<Vehicle>
          label={t('common.vehicle')}
          valueText={vehicle && formatVehicleName(vehicle, t)}
          onChange={chosenVehicle =>
            chosenVehicle !== vehicle && onVehicleChange(chosenVehicle)
          }
          renderDialog={dialogProps => (
            <OptionDialog
              title={t('common.vehicle')}
              options={vehicleOptions}
              selectedValue={vehicle}
              {...dialogProps}
            />
          )}
        />
        <FarmRow
          farms={masterData.farms}
          farmId={details.farmId}
          onChange={farmId => onChange({farmId, fieldId: null})}
        />
        {(details.farmId !== null || masterData.fields.length > 0) && (
          <FieldRow
            masterData={masterData}
            selection={details}
            onChange={onChange}
          />
        )}
      </CardList>
      <CardList>
        <CapacityRow
          capacity={details.capacity}
          onChange={capacity => onChange({capacity})}
        />
        <NameRow
          label={t('common.material')}
          name={details.material}
          suggestions={materials.slice(0, MAX_MATERIAL_SUGGESTION_COUNT)}
          onChange={material => onChange({material})}
        />
        <NameRow
          label={t('common.driver')}
          name={details.driverName}
          suggestions={listRecentValues(recentOperations, 'driverName')}
          onChange={driverName => onChange({driverName})}
        />
        {children}
      </CardList>
    </>
  );
}
