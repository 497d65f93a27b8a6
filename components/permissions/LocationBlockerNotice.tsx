import type {LocationBlocker} from '../../models/permissions';
import {useAppSelector, useLocalization} from '../../redux/hooks/hooks';
import {selectLiveCount} from '../../redux/slices/liveSlice';
import type {SettingsPage} from '../../services/PermissionService';
import {Button} from '../common/Button';
import {MapPinOff} from '../common/icons';
import {Notice} from '../common/Notice';
import {usePermissionActions} from './usePermissionActions';

const SETTINGS_PAGES: Record<LocationBlocker, SettingsPage> = {
  services_off: 'locationServices',
  no_location: 'location',
  no_background_location: 'backgroundLocation',
  approximate_location: 'location',
};

export function LocationBlockerNotice({blocker}: {blocker: LocationBlocker}) {
  const {t} = useLocalization();
  const {openSettings} = usePermissionActions();
  const count = useAppSelector(selectLiveCount);
  const remedy = t(`permissions.blocker.${blocker}.remedy`);

  return (
    <Notice
      tone="danger"
      icon={MapPinOff}
      title={t(`permissions.blocker.${blocker}.title`)}
      message={
        count === null
          ? remedy
          : t('permissions.whileCounting', {count, remedy})
      }>
      <Button
        variant="danger"
        label={t('common.openSettings')}
        onPress={() => openSettings(SETTINGS_PAGES[blocker])}
      />
    </Notice>
  );
}
