import {useServices, useTracker} from '../../context/RuntimeContext';
import type {PermissionKind} from '../../models/permissions';
import {useLocalization} from '../../redux/hooks/hooks';
import type {SettingsPage} from '../../services/PermissionService';
import {useTask} from '../hooks/useTask';

export function usePermissionActions() {
  const {t} = useLocalization();
  const {permissionService} = useServices();
  const tracker = useTracker();
  const {runTask} = useTask();
  const describeFailure = () => t('permissions.failure', {returnObjects: true});

  return {
    requestPermission: (kind: PermissionKind) =>
      runTask(async () => {
        await permissionService.request(kind);
        await tracker.refreshPermissions();
      }, describeFailure),
    openSettings: (page: SettingsPage) =>
      runTask(() => permissionService.openSettings(page), describeFailure),
  };
}
