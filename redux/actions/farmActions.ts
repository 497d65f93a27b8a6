import * as farmRepository from '../../database/farmRepository';
import * as fieldRepository from '../../database/fieldRepository';
import type {Farm, Field} from '../../models/farm';
import {createCommand} from './createCommand';

export const saveFarm = createCommand(
  async ({database, clock}, farm: Omit<Farm, 'createdAt' | 'updatedAt'>) => {
    const updatedAt = clock.now();
    const storedFarm = await farmRepository.findFarm(database, farm.id);
    await farmRepository.saveFarms(database, [
      {...farm, createdAt: storedFarm?.createdAt ?? updatedAt, updatedAt},
    ]);
  },
  ['Farm'],
);

export const deleteFarm = createCommand(
  ({database}, farmId: string) => farmRepository.deleteFarm(database, farmId),
  ['Farm', 'Operation'],
);

export const saveField = createCommand(
  ({database, clock}, field: Omit<Field, 'updatedAt'>) =>
    fieldRepository.saveFields(database, [{...field, updatedAt: clock.now()}]),
  ['Farm'],
);

export const deleteField = createCommand(
  ({database}, fieldId: string) =>
    fieldRepository.deleteField(database, fieldId),
  ['Farm', 'Operation'],
);
