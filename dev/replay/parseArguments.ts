import {parseArgs} from 'node:util';
import {OPERATION_MODES, type OperationMode} from '../../models/operation';
import {
  latitudeSchema,
  longitudeSchema,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  zoneSchema,
  type Zone,
} from '../../models/zone';
import {z} from 'zod';
import {parseDecimal} from './parseDecimal';

const USAGE =
  'npm run -s replay -- TRACE.csv --center=LAT,LON --radius=M --mode=spreading|harvesting [--json] [--pdf=FILE]';

interface ReplayArguments {
  tracePath: string;
  zone: Zone;
  mode: OperationMode;
  isJson: boolean;
  pdfPath: string | null;
}

function createOptionError(option: string, expected: string, text: string) {
  return new Error(`--${option} must be ${expected}, received "${text}"`);
}

function parseCenter(text = ''): Omit<Zone, 'radiusM'> {
  const {data} = z
    .tuple([latitudeSchema, longitudeSchema])
    .safeParse(text.split(',').map(parseDecimal));
  if (!data) {
    throw createOptionError('center', 'LAT,LON in decimal degrees', text);
  }
  return {centerLat: data[0], centerLon: data[1]};
}

function parseRadius(text = ''): number {
  const {data} = zoneSchema.shape.radiusM.safeParse(parseDecimal(text));
  if (!data) {
    throw createOptionError(
      'radius',
      `an integer between ${MIN_RADIUS_M} and ${MAX_RADIUS_M}`,
      text,
    );
  }
  return data;
}

function parseMode(text = ''): OperationMode {
  const mode = OPERATION_MODES.find(candidate => candidate === text);
  if (!mode) {
    throw createOptionError('mode', OPERATION_MODES.join(' or '), text);
  }
  return mode;
}

export function parseArguments(args: string[]): ReplayArguments {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {
      center: {type: 'string'},
      radius: {type: 'string'},
      mode: {type: 'string'},
      json: {type: 'boolean', default: false},
      pdf: {type: 'string'},
    },
  });
  const [tracePath] = positionals;
  if (!tracePath || positionals.length > 1) {
    throw new Error(
      `TRACE.csv must be given once, received ${positionals.length} paths\nUsage: ${USAGE}`,
    );
  }
  if (values.pdf === '') {
    throw createOptionError('pdf', 'a file path', values.pdf);
  }
  return {
    tracePath,
    zone: {...parseCenter(values.center), radiusM: parseRadius(values.radius)},
    mode: parseMode(values.mode),
    isJson: values.json,
    pdfPath: values.pdf ?? null,
  };
}
