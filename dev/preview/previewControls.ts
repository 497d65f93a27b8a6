import type {PermissionState} from '../../models/permissions';
import {updateSettings} from '../../redux/actions/settingsActions';
import {recordsApi} from '../../redux/api/recordsApi';
import {selectLiveOperation} from '../../redux/slices/liveSlice';
import {selectLocalization} from '../../redux/slices/settingsSlice';
import type {AppRuntime} from '../../runtime';
import {GRANTED_PERMISSIONS} from '../fakes/FakePermissionService';
import {insertSampleData} from '../sampleData/insertSampleData';
import {
  SAMPLE_BUSINESS,
  SAMPLE_MASTER_DATA,
  SAMPLE_ZONE,
} from '../sampleData/sampleMasterData';
import type {RouteOptions} from '../simulator/routeOptions';
import type {PreviewServices} from './createPreviewServices';
import {deleteDeviceState} from './deviceState';
import {DriveSimulation} from './DriveSimulation';

export type PreviewControls = ReturnType<typeof createPreviewControls>;

declare global {
  interface Window {
    /** Set in the phone's frame, for the control panel and the browser tests. */
    previewControls?: PreviewControls;
  }
}

export function createPreviewControls(
  runtime: AppRuntime,
  services: PreviewServices,
  eventLog: string[],
) {
  const {database, store, tracker} = runtime;
  const {clock, locationSource, permissionService} = services;
  const simulation = new DriveSimulation(clock, locationSource);
  void simulation.runForever();

  const getLiveOperation = () => selectLiveOperation(store.getState());

  async function setPermissions(changes: Partial<PermissionState>) {
    permissionService.setState(changes);
    await tracker.refreshPermissions();
  }

  async function loadSampleData(masterData = SAMPLE_MASTER_DATA) {
    await runtime.initializeApp();
    await insertSampleData(
      {database, clock, localization: selectLocalization(store.getState())},
      services.sqlDatabase,
      masterData,
    );
    await setPermissions(GRANTED_PERMISSIONS);
    await store.dispatch(
      updateSettings({...SAMPLE_BUSINESS, hasCompletedOnboarding: true}),
    );
    store.dispatch(
      recordsApi.util.invalidateTags(['Vehicle', 'Farm', 'Operation']),
    );
  }

  function driveCycles(cycleCount: number, site?: Partial<RouteOptions>) {
    simulation.queueCycles(
      getLiveOperation()?.zone ?? SAMPLE_ZONE,
      cycleCount,
      site,
    );
  }

  async function resetDevice() {
    services.sqlDatabase.onExecute = null;
    await deleteDeviceState();
    location.reload();
  }

  return {
    runtime,
    services,
    simulation,
    eventLog,
    driveCycles,
    getLiveOperation,
    loadSampleData,
    resetDevice,
    setPermissions,
  };
}
