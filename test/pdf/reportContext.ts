import {
  BRITISH_LOCALE,
  createFakeServices,
} from '../../dev/fakes/createFakeServices';
import {createMemoryDatabase} from '../../dev/fakes/createMemoryDatabase';
import type {OperationRecord} from '../../models/operationRecord';
import {
  getDefaultSettings,
  type DeviceLocale,
  type Settings,
} from '../../models/settings';
import {createLocalization} from '../../utils/localization';
import {buildVehicle} from '../builders';
import {seedDatabase} from '../seedDatabase';
import {BUSINESS} from './samples';

export interface ReportOptions {
  records?: OperationRecord[];
  locale?: DeviceLocale;
  settings?: Partial<Settings>;
}

/** Returns a ReportContext over fakes, which also records the progress. */
export async function createReportContext({
  records,
  locale = BRITISH_LOCALE,
  settings: settingOverrides,
}: ReportOptions = {}) {
  const {database, sqlDatabase} = await createMemoryDatabase();
  const vehicles = [buildVehicle(), buildVehicle({id: 'vehicle-2'})];
  await seedDatabase(database, {vehicles, records});
  const settings = {
    ...getDefaultSettings(locale),
    ...BUSINESS,
    ...settingOverrides,
  };
  const progressRatios: number[] = [];
  return {
    services: createFakeServices(sqlDatabase),
    database,
    settings,
    localization: createLocalization(locale, settings),
    onProgress: (ratio: number) => progressRatios.push(ratio),
    progressRatios,
  };
}
