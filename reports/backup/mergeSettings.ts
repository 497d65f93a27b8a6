import type {MasterData} from '../../models/masterData';
import type {Settings} from '../../models/settings';
import type {ArchiveReader} from './archiveReader';

/** Returns the settings to apply, or null unless the install is empty. */
export function mergeSettings(
  archive: Pick<ArchiveReader, 'settings' | 'createdAt'>,
  storedMasterData: MasterData,
  storedSettings: Settings,
): Settings | null {
  // Every operation has a vehicle, and every field a farm.
  if (
    storedMasterData.vehicles.length > 0 ||
    storedMasterData.farms.length > 0
  ) {
    return null;
  }
  return {
    ...archive.settings,
    // Onboarding requests the permissions of this device.
    hasCompletedOnboarding: storedSettings.hasCompletedOnboarding,
    lastBackupAt: archive.createdAt,
  };
}
