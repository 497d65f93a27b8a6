import {round} from 'es-toolkit/math';
import type {GpsLogEntry} from '../../models/gpsLog';
import type {CsvColumn, CsvDialect} from './csvFormat';

/** A trace is read by the replay command, so it does not follow the locale. */
export const TRACE_DIALECT: CsvDialect = {
  delimiter: ',',
  decimalSeparator: '.',
  hasByteOrderMark: false,
};

/** An invalid fix gets NaN: replay would fill an empty cell with a default. */
function createMeasurementColumn(
  name: 'lat' | 'lon' | 'accuracyM',
): CsvColumn<GpsLogEntry> {
  return [name, entry => (entry.type === 'fix' ? (entry[name] ?? NaN) : null)];
}

export const GPS_LOG_COLUMNS: CsvColumn<GpsLogEntry>[] = [
  ['timestampMs', entry => entry.at],
  createMeasurementColumn('lat'),
  createMeasurementColumn('lon'),
  createMeasurementColumn('accuracyM'),
  ['speedMs', entry => entry.speedMs],
  // Unlike toISOString, toJSON does not throw for a timestamp out of range.
  ['time', entry => new Date(entry.at).toJSON()],
  ['type', entry => entry.type],
  ['distanceM', ({distanceM}) => distanceM && round(distanceM, 1)],
  ['profile', entry => entry.profile],
  ['rejected', entry => entry.rejected],
];
