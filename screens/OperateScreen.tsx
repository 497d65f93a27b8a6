import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {AppText} from '../components/common/AppText';
import {CurvedBanner} from '../components/common/CurvedBanner';
import {IconButton} from '../components/common/IconButton';
import {Settings} from '../components/common/icons';
import {QueryResult} from '../components/common/QueryResult';
import {Screen, ScreenContent} from '../components/common/Screen';
import {useIsCompact} from '../components/hooks/useIsCompact';
import {useToday} from '../components/hooks/useNow';
import {RepeatJobCard} from '../components/operate/RepeatJobCard';
import {StartButton} from '../components/operate/StartButton';
import {UncheckedOperationCard} from '../components/operate/UncheckedOperationCard';
import {VehicleCarousel} from '../components/operate/VehicleCarousel';
import {useLocationGate} from '../components/permissions/useLocationGate';
import {NoVehicleState} from '../components/vehicles/NoVehicleState';
import {
  findById,
  listVehiclesInUse,
  type MasterData,
} from '../models/masterData';
import {isUnchecked} from '../models/operation';
import {
  findDefaultVehicle,
  findRepeatableOperation,
  getDefaultDetails,
} from '../models/operationDefaults';
import {sumOperations} from '../models/totals';
import {
  useGetMasterDataQuery,
  useListOperationsQuery,
  useListRecentOperationsQuery,
} from '../redux/api/recordsApi';
import {useLocalization} from '../redux/hooks/hooks';
import {joinDetails} from '../utils/textFormatters';

export function OperateScreen() {
  const {t, formatQuantities} = useLocalization();
  const navigation = useNavigation();
  const query = useGetMasterDataQuery();
  const today = useToday();
  const {data: operations = []} = useListOperationsQuery({
    startDate: today,
    endDate: today,
  });
  const {loadCount, quantities} = sumOperations(operations);

  return (
    <Screen
      title={t('common.appName')}
      description={
        loadCount > 0
          ? joinDetails(
              t('operate.today', {count: loadCount}),
              formatQuantities(quantities),
            )
          : t('operate.noLoadsToday')
      }
      accessory={
        <IconButton
          icon={Settings}
          color="onHeader"
          accessibilityLabel={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <QueryResult query={query}>
        {masterData => <OperateContent masterData={masterData} />}
      </QueryResult>
    </Screen>
  );
}

function OperateContent({masterData}: {masterData: MasterData}) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const runWithLocation = useLocationGate();
  const {data: recentOperations = []} = useListRecentOperationsQuery();
  const [selectedId, setSelectedId] = useState<string>();
  const vehicles = listVehiclesInUse(masterData);
  const vehicle =
    findById(vehicles, selectedId) ??
    findDefaultVehicle(masterData, recentOperations);
  const repeatableOperation = findRepeatableOperation(
    masterData,
    recentOperations,
  );
  const uncheckedOperation = recentOperations.find(isUnchecked);

  if (!vehicle) {
    return (
      <ScreenContent>
        <CurvedBanner overlap={196} />
        <NoVehicleState />
      </ScreenContent>
    );
  }

  const openSetup = () =>
    navigation.navigate('OperationSetup', {
      details: getDefaultDetails(vehicle, recentOperations),
    });

  return (
    <ScreenContent>
      <CurvedBanner overlap={44}>
        <VehicleCarousel
          vehicles={vehicles}
          selectedVehicle={vehicle}
          onSelect={setSelectedId}
        />
      </CurvedBanner>
      <StartButton onPress={() => runWithLocation(openSetup)} />
      {!(isCompact && repeatableOperation) && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('operate.startHint')}
        </AppText>
      )}
      {uncheckedOperation && (
        <UncheckedOperationCard operation={uncheckedOperation} />
      )}
      {repeatableOperation && <RepeatJobCard operation={repeatableOperation} />}
    </ScreenContent>
  );
}
