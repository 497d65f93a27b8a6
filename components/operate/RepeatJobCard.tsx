import {useNavigation} from '@react-navigation/native';
import {
  getOperationDetails,
  type TrackedOperation,
} from '../../models/operationDefaults';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatVehicleName, joinDetails} from '../../utils/textFormatters';
import {CardList} from '../common/Card';
import {Pencil, Play, Repeat} from '../common/icons';
import {IconTile} from '../common/IconTile';
import {ListRow} from '../common/ListRow';
import {SectionTitle} from '../common/SectionTitle';
import {useChooseOption} from '../dialogs/OptionDialog';
import {useLocationGate} from '../permissions/useLocationGate';
import {useDistanceToZone} from './useDistanceToZone';
import {useStartOperation} from './useStartOperation';

export function RepeatJobCard({operation}: {operation: TrackedOperation}) {
  const {t, formatDistance, formatQuantity} = useLocalization();
  const navigation = useNavigation();
  const chooseOption = useChooseOption();
  const runWithLocation = useLocationGate();
  const {startOperation} = useStartOperation();
  const {zone, snapshot, mode, capacity, material} = operation;
  const distanceM = useDistanceToZone(zone);
  const details = getOperationDetails(operation);
  const vehicleName = formatVehicleName(snapshot.vehicle, t);
  // A deleted farm or field keeps its name in the snapshot, but is not repeated.
  const destination = joinDetails(
    details.fieldId && snapshot.fieldName,
    details.farmId && snapshot.farmName,
  );

  function describeDistance() {
    if (distanceM === null) {
      return null;
    }
    return distanceM <= zone.radiusM
      ? t('operate.repeat.here')
      : t('operate.repeat.away', {distance: formatDistance(distanceM)});
  }

  async function chooseStart() {
    const choice = await chooseOption({
      title: t('operate.repeat.title'),
      message: joinDetails(
        destination,
        t(`common.mode.${mode}`),
        vehicleName,
        capacity && formatQuantity(capacity),
        material,
        describeDistance(),
      ),
      options: [
        {value: 'start', icon: Play, label: t('operate.repeat.start')},
        {value: 'edit', icon: Pencil, label: t('operate.repeat.edit')},
      ],
    });
    if (choice === 'start') {
      await startOperation({...details, zone});
    } else if (choice === 'edit') {
      navigation.navigate('OperationSetup', {details, zone});
    }
  }

  return (
    <>
      <SectionTitle>{t('operate.repeat.title')}</SectionTitle>
      <CardList>
        <ListRow
          leading={<IconTile icon={Repeat} />}
          title={destination || vehicleName}
          description={joinDetails(
            t(`common.mode.${mode}`),
            t('operate.repeat.zone', {radius: formatDistance(zone.radiusM)}),
            describeDistance(),
          )}
          onPress={() => runWithLocation(chooseStart)}
        />
      </CardList>
    </>
  );
}
