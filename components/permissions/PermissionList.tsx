import type {PermissionKind} from '../../models/permissions';
import {useAppSelector} from '../../redux/hooks/hooks';
import {selectPermissions} from '../../redux/slices/permissionsSlice';
import {LocationBlockerNotice} from './LocationBlockerNotice';
import {PermissionCard} from './PermissionCard';

/** The order in which the systems allow the requests. */
const PERMISSION_KINDS: PermissionKind[] = [
  'location',
  'backgroundLocation',
  'notifications',
  'batteryExemption',
];

export function PermissionList() {
  const permissions = useAppSelector(selectPermissions);
  const kinds = PERMISSION_KINDS.filter(
    kind => permissions[kind] !== 'unavailable',
  );
  const nextKind = kinds.find(kind => permissions[kind] !== 'granted');
  const hasLocation = permissions.location === 'granted';

  return (
    <>
      {!permissions.isLocationEnabled && (
        <LocationBlockerNotice blocker="services_off" />
      )}
      {hasLocation && !permissions.isLocationPrecise && (
        <LocationBlockerNotice blocker="approximate_location" />
      )}
      {kinds.map(kind => (
        <PermissionCard
          key={kind}
          kind={kind}
          status={permissions[kind]}
          isNext={kind === nextKind}
          isDisabled={kind === 'backgroundLocation' && !hasLocation}
        />
      ))}
    </>
  );
}
