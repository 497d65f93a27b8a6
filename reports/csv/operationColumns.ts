import {millisecondsInHour} from 'date-fns/constants';
import {round} from 'es-toolkit/math/round';
import {HECTARES_PER_UNIT, type AreaUnit} from '../../models/area';
import {
  isBilled,
  isManualOperation,
  type Operation,
} from '../../models/operation';
import {
  getCharge,
  getTotalQuantity,
  getWorkingTimeMs,
} from '../../models/operationFigures';
import {MICROS_PER_MAJOR, MINOR_UNITS_PER_MAJOR} from '../../models/price';
import type {Localization} from '../../utils/localization';
import {formatVehicleName} from '../../utils/textFormatters';
import {formatUtcOffset} from '../utcOffset';
import {formatDateTime, type CsvColumn} from './csvFormat';

const FRACTION_DIGITS = 4;

type OperationColumn = CsvColumn<Operation>;

function roundFigure(value: number | null | undefined) {
  return value && round(value, FRACTION_DIGITS);
}

function toHours(durationMs: number) {
  return roundFigure(durationMs / millisecondsInHour);
}

function getArea({snapshot: {areaHa}}: Operation, areaUnit: AreaUnit) {
  return areaHa && areaHa / HECTARES_PER_UNIT[areaUnit];
}

function getRate(operation: Operation, areaUnit: AreaUnit) {
  const quantity = getTotalQuantity(operation);
  const area = getArea(operation, areaUnit);
  return quantity && area && quantity.amount / area;
}

function getChargeMajor(operation: Operation) {
  const charge = getCharge(operation);
  return charge && charge.amountMinor / MINOR_UNITS_PER_MAJOR;
}

/** The leading columns of both the operations file and the loads file. */
export function listIdentityColumns({t}: Localization): OperationColumn[] {
  return [
    [t('csv.date'), row => row.localDate],
    [t('common.farm'), row => row.snapshot.farmName],
    [t('common.field'), row => row.snapshot.fieldName],
    [t('common.vehicle'), row => formatVehicleName(row.snapshot.vehicle, t)],
    [t('csv.plate'), row => row.snapshot.vehicle.plate],
    [t('common.driver'), row => row.driverName],
    [t('csv.mode'), row => t(`common.mode.${row.mode}`)],
    [t('common.material'), row => row.material],
  ];
}

export function createUnitColumn({t}: Localization): OperationColumn {
  return [
    t('common.unit'),
    ({capacity}) => capacity && t(`units.symbol.${capacity.unit}`),
  ];
}

function listQuantityColumns(localization: Localization): OperationColumn[] {
  const {t, areaUnit, areaSymbol: unit} = localization;
  return [
    [t('common.loads'), row => row.finalCount],
    [t('csv.capacity'), row => row.capacity?.amount],
    [t('common.quantity'), row => roundFigure(getTotalQuantity(row)?.amount)],
    createUnitColumn(localization),
    [t('csv.area', {unit}), row => roundFigure(getArea(row, areaUnit))],
    [t('csv.rate', {unit}), row => roundFigure(getRate(row, areaUnit))],
  ];
}

function listTimeColumns({t}: Localization): OperationColumn[] {
  return [
    [t('csv.start'), row => formatDateTime(row.startedAt, row.utcOffsetMin)],
    [t('csv.end'), row => formatDateTime(row.endedAt, row.utcOffsetMin)],
    [t('csv.timeZone'), row => formatUtcOffset(row.utcOffsetMin)],
    [t('csv.pausedHours'), row => toHours(row.pausedDurationMs)],
    [t('csv.workingHours'), row => toHours(getWorkingTimeMs(row))],
  ];
}

function listBillingColumns({t}: Localization): OperationColumn[] {
  return [
    [
      t('common.price'),
      ({price}) => price && price.amountMicros / MICROS_PER_MAJOR,
    ],
    [
      t('csv.priceBasis'),
      ({price}) => price && t(`units.priceBasis.${price.basis}`),
    ],
    [t('csv.amount'), getChargeMajor],
    [t('csv.currency'), row => row.price?.currency],
    [t('common.billed'), row => t(isBilled(row) ? 'csv.yes' : 'csv.no')],
  ];
}

function listSourceColumns({t}: Localization): OperationColumn[] {
  return [
    [
      t('csv.source'),
      row => t(isManualOperation(row) ? 'common.enteredByHand' : 'csv.gps'),
    ],
    [t('csv.autoCount'), row => row.autoCount],
    [t('csv.correctionReason'), row => row.correctionReason],
    [t('csv.operationId'), row => row.id],
  ];
}

export function listOperationColumns(
  localization: Localization,
): OperationColumn[] {
  return [
    ...listIdentityColumns(localization),
    ...listQuantityColumns(localization),
    ...listTimeColumns(localization),
    ...listBillingColumns(localization),
    ...listSourceColumns(localization),
  ];
}
