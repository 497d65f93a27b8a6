import type {en} from '../en';
import backup from './backup.json';
import common from './common.json';
import corrections from './corrections.json';
import csv from './csv.json';
import days from './days.json';
import detail from './detail.json';
import diagnostics from './diagnostics.json';
import farms from './farms.json';
import live from './live.json';
import map from './map.json';
import notifications from './notifications.json';
import operate from './operate.json';
import operationForm from './operationForm.json';
import pdf from './pdf.json';
import permissions from './permissions.json';
import recovery from './recovery.json';
import review from './review.json';
import settings from './settings.json';
import setup from './setup.json';
import statement from './statement.json';
import units from './units.json';
import vehicles from './vehicles.json';
import warnings from './warnings.json';

export const de: typeof en = {
  backup,
  common,
  corrections,
  csv,
  days,
  detail,
  diagnostics,
  farms,
  live,
  map,
  notifications,
  operate,
  operationForm,
  pdf,
  permissions,
  recovery,
  review,
  settings,
  setup,
  statement,
  units,
  vehicles,
  warnings,
};
