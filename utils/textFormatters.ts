import {compact} from 'es-toolkit/array/compact';
import type {TFunction} from 'i18next';
import type {NameSnapshot, Operation} from '../models/operation';
import type {VehicleIdentity} from '../models/vehicle';
import type {Coordinates} from '../models/zone';

/** Shown where a figure has no value. */
export const EMPTY_VALUE = '–';

/** Joins the non-empty parts: `Long Acre · Oakridge Farm`. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return compact(parts).join(' · ');
}

/** Uses a decimal point in every locale, as map apps expect. */
export function formatCoordinates({lat, lon}: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Returns make and model, or the type if both are empty. */
export function formatVehicleName(
  vehicle: VehicleIdentity,
  t: TFunction,
): string {
  const name = `${vehicle.make} ${vehicle.model}`.trim();
  return name || t(`common.vehicleType.${vehicle.type}`);
}

/** Returns the field's name, else the farm's, else "No field". */
export function formatFieldName(snapshot: NameSnapshot, t: TFunction): string {
  return snapshot.fieldName ?? snapshot.farmName ?? t('common.noField');
}

/** Returns the field's name, else the farm's, else the mode. */
export function formatOperationTitle(
  {snapshot, mode}: Operation,
  t: TFunction,
): string {
  return snapshot.fieldName ?? snapshot.farmName ?? t(`common.mode.${mode}`);
}
