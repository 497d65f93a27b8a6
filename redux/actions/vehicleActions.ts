import {noop} from 'es-toolkit/function/noop';
import * as vehicleRepository from '../../database/vehicleRepository';
import {createId} from '../../models/entity';
import type {Vehicle} from '../../models/vehicle';
import {PHOTO_DIRECTORY, type FileStore} from '../../services/FileStore';
import {createCommand} from './createCommand';

/** A photo that cannot be deleted must not fail a change that is committed. */
async function deletePhoto(fileStore: FileStore, photoPath: string | null) {
  if (photoPath) {
    await fileStore.delete(photoPath).catch(noop);
  }
}

/** `pickedPhotoUri` replaces the vehicle's photo unless it is null. */
export const saveVehicle = createCommand(
  async (
    {database, clock, services: {fileStore}},
    vehicle: Vehicle,
    pickedPhotoUri: string | null,
  ) => {
    const storedVehicle = await vehicleRepository.findVehicle(
      database,
      vehicle.id,
    );
    const importedPath = `${PHOTO_DIRECTORY}/${createId()}.jpg`;
    const photoPath = pickedPhotoUri ? importedPath : vehicle.photoPath;
    try {
      if (pickedPhotoUri) {
        await fileStore.importFile(pickedPhotoUri, importedPath);
      }
      await vehicleRepository.saveVehicles(database, [
        {...vehicle, photoPath, updatedAt: clock.now()},
      ]);
    } catch (error) {
      await deletePhoto(fileStore, importedPath);
      throw error;
    }
    if (storedVehicle && storedVehicle.photoPath !== photoPath) {
      await deletePhoto(fileStore, storedVehicle.photoPath);
    }
  },
  ['Vehicle'],
);

export const deleteVehicle = createCommand(
  async ({database, services}, vehicle: Vehicle) => {
    await vehicleRepository.deleteVehicle(database, vehicle.id);
    await deletePhoto(services.fileStore, vehicle.photoPath);
  },
  ['Vehicle'],
);
