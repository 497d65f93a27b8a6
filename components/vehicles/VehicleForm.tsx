import {VEHICLE_TYPES, type Vehicle} from '../../models/vehicle';
import {saveVehicle} from '../../redux/actions/vehicleActions';
import {useAppDispatch, useLocalization} from '../../redux/hooks/hooks';
import {createVehicleFormSchema} from '../../utils/forms/vehicleForm';
import {Button} from '../common/Button';
import {Card, CardList} from '../common/Card';
import {ChipGroup} from '../common/ChipGroup';
import {FormTextField} from '../common/FormTextField';
import {ScreenContent, ScreenFooter} from '../common/Screen';
import {useDiscardGuard} from '../hooks/useDiscardGuard';
import {useSchemaForm} from '../hooks/useSchemaForm';
import {useTask} from '../hooks/useTask';
import {CapacityRow} from '../operationForm/CapacityRow';
import {PriceRow} from '../operationForm/PriceRow';
import {VehiclePhotoCard} from './VehiclePhotoCard';
import {VehicleRemovalButton} from './VehicleRemovalButton';

const AS_EDIT = {shouldDirty: true};

interface VehicleFormProps {
  vehicle: Vehicle;
  isNew: boolean;
  onDone: () => void;
}

export function VehicleForm({vehicle, isNew, onDone}: VehicleFormProps) {
  const localization = useLocalization();
  const {t} = localization;
  const dispatch = useAppDispatch();
  const {runTask, isRunning} = useTask();
  const {control, formState, handleSubmit, setValue, watch} = useSchemaForm(
    createVehicleFormSchema(localization),
    {...vehicle, pickedPhotoUri: null},
  );
  const {type, photoPath, pickedPhotoUri, capacity, price} = watch();
  const disableGuard = useDiscardGuard(formState.isDirty);

  function closeForm() {
    disableGuard();
    onDone();
  }

  const submitForm = (archivedAt: number | null) =>
    runTask(
      handleSubmit(async ({pickedPhotoUri: photoUri, ...values}) => {
        await dispatch(saveVehicle({...values, archivedAt}, photoUri));
        closeForm();
      }),
    );

  function changePhoto(uri: string | null) {
    setValue('photoPath', null, AS_EDIT);
    setValue('pickedPhotoUri', uri, AS_EDIT);
  }

  return (
    <>
      <ScreenContent>
        <VehiclePhotoCard
          type={type}
          photoPath={photoPath}
          pickedPhotoUri={pickedPhotoUri}
          onChange={changePhoto}
        />
        <ChipGroup
          accessibilityLabel={t('vehicles.form.type')}
          values={VEHICLE_TYPES}
          selectedValue={type}
          getLabel={value => t(`common.vehicleType.${value}`)}
          onSelect={value => setValue('type', value, AS_EDIT)}
        />
        <Card>
          <FormTextField
            control={control}
            name="make"
            label={t('vehicles.form.make')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="model"
            label={t('vehicles.form.model')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="plate"
            label={t('vehicles.form.plate')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
        <CardList>
          <CapacityRow
            capacity={capacity}
            onChange={value => setValue('capacity', value, AS_EDIT)}
          />
          <PriceRow
            label={t('common.price')}
            message={t('vehicles.form.priceMessage')}
            price={price}
            unit={capacity?.unit}
            onChange={value => setValue('price', value, AS_EDIT)}
          />
        </CardList>
        {!isNew && (
          <VehicleRemovalButton
            vehicle={vehicle}
            onArchivedAtChange={submitForm}
            onDeleted={closeForm}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('common.save')}
          isBusy={isRunning}
          onPress={() => submitForm(vehicle.archivedAt)}
        />
      </ScreenFooter>
    </>
  );
}
