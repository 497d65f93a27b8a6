import {round} from 'es-toolkit/math/round';
import type {GpsLogEntry} from '../../models/gpsLog';
import type {CsvColumn, CsvDialect} from './csvFormat';

/** A trace is read by the replay command, so it does not follow the locale. */
export const TRACE_DIALECT: CsvDialect = {
  delimiter: ',',
  decimalSeparator: '.',
  hasByteOrderMark: false,
};

export const GPS_LOG_COLUMNS: CsvColumn<GpsLogEntry>[] = [
  ['timestampMs', entry => entry.at],
  // NaN keeps an invalid fix invalid: replay gives an empty accuracy a default.
  ['lat', entry => entry.lat ?? NaN],
  ['lon', entry => entry.lon ?? NaN],
  ['accuracyM', entry => entry.accuracyM ?? NaN],
  ['speedMs', entry => entry.speedMs],
  // Unlike toISOString, toJSON does not throw for a timestamp out of range.
  ['time', entry => new Date(entry.at).toJSON()],
  ['distanceM', ({distanceM}) => distanceM && round(distanceM, 1)],
  ['profile', entry => entry.profile],
  ['rejected', entry => entry.rejected],
  ['operationId', entry => entry.operationId],
];
