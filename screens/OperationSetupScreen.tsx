import {useState} from 'react';
import {QueryResult} from '../components/common/QueryResult';
import {Screen} from '../components/common/Screen';
import {useDiscardGuard} from '../components/hooks/useDiscardGuard';
import {useStartOperation} from '../components/operate/useStartOperation';
import {OperationDetailsForm} from '../components/operationForm/OperationDetailsForm';
import {TargetRow} from '../components/operationForm/TargetRow';
import {ZoneEditor} from '../components/setup/ZoneEditor';
import {findById} from '../models/masterData';
import type {OperationDetails} from '../models/operation';
import {getVehicleDefaults} from '../models/operationDefaults';
import type {ScreenProps} from '../navigation/routes';
import {
  useGetMasterDataQuery,
  useListRecentOperationsQuery,
} from '../redux/api/recordsApi';
import {useLocalization} from '../redux/hooks/hooks';

export function OperationSetupScreen({
  navigation,
  route,
}: ScreenProps<'OperationSetup'>) {
  const {t} = useLocalization();
  const query = useGetMasterDataQuery();
  const {data: recentOperations = []} = useListRecentOperationsQuery();
  const [details, setDetails] = useState(route.params.details);
  const disableGuard = useDiscardGuard(details !== route.params.details);
  const {startOperation, isStarting} = useStartOperation(disableGuard);
  const updateDetails = (changes: Partial<OperationDetails>) =>
    setDetails(current => ({...current, ...changes}));
  const areaHa = findById(query.data?.fields ?? [], details.fieldId)?.areaHa;

  return (
    <Screen
      title={t('setup.title')}
      description={t('setup.description')}
      onBack={() => navigation.goBack()}>
      <ZoneEditor
        initialZone={route.params.zone}
        isBusy={isStarting}
        onConfirm={zone => startOperation({...details, zone})}>
        <QueryResult query={query}>
          {masterData => (
            <OperationDetailsForm
              masterData={masterData}
              details={details}
              isModeEditable
              onChange={updateDetails}
              onVehicleChange={vehicle =>
                updateDetails(getVehicleDefaults(vehicle, recentOperations))
              }>
              <TargetRow
                target={details.target}
                rateUnit={
                  areaHa && details.capacity ? details.capacity.unit : null
                }
                onChange={target => updateDetails({target})}
              />
            </OperationDetailsForm>
          )}
        </QueryResult>
      </ZoneEditor>
    </Screen>
  );
}
