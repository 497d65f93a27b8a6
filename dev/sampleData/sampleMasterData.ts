import type {Farm, Field} from '../../models/farm';
import type {MasterData} from '../../models/masterData';
import {createBlankVehicle, type Vehicle} from '../../models/vehicle';
import type {Zone} from '../../models/zone';

const CREATED_AT = Date.parse('2026-01-01');

export const SAMPLE_ZONE: Zone = {
  centerLat: 52.8431,
  centerLon: 8.04127,
  radiusM: 60,
};

export const SAMPLE_BUSINESS = {
  businessName: 'Brookfield Contracting',
  businessAddress: '4 Mill Road, Brookfield',
};

const VEHICLES: Partial<Vehicle>[] = [
  {
    id: 'tanker',
    make: 'Zunhammer',
    model: 'SKE 18.5',
    plate: 'AB-123',
    capacity: {amount: 18.5, unit: 'cubic_metre'},
    price: {basis: 'cubic_metre', amountMicros: 3_200_000, currency: 'EUR'},
  },
  {
    id: 'wagon',
    type: 'forage_wagon',
    make: 'Krone',
    model: 'ZX 470',
    plate: 'CLP-K 470',
    capacity: {amount: 16, unit: 'tonne'},
  },
  {
    id: 'harvester',
    type: 'forage_harvester',
    make: 'Claas',
    model: 'Jaguar 960',
    plate: 'CLP-J 96',
  },
  {
    id: 'trailer',
    type: 'trailer',
    make: 'Krampe',
    model: 'Big Body 750',
    plate: 'CLP-B 75',
    capacity: {amount: 17, unit: 'tonne'},
  },
  {id: 'old-tanker', make: 'Kotte', model: 'VT 14000', archivedAt: CREATED_AT},
];

function createFarm(
  id: string,
  name: string,
  note: string | null = null,
): Farm {
  return {id, name, note, createdAt: CREATED_AT, updatedAt: CREATED_AT};
}

function createField(
  farmId: string,
  id: string,
  name: string,
  areaHa: number | null,
): Field {
  return {id, farmId, name, areaHa, note: null, updatedAt: CREATED_AT};
}

export const SAMPLE_MASTER_DATA: MasterData = {
  vehicles: VEHICLES.map(vehicle => ({
    ...createBlankVehicle(CREATED_AT),
    ...vehicle,
  })),
  farms: [
    createFarm(
      'oakridge',
      'Oakridge Farm',
      'Lagoon behind the cubicle shed. Use the north gate.',
    ),
    createFarm('millbrook', 'Millbrook Dairy'),
    createFarm('hollow', 'Hollow Lane'),
  ],
  fields: [
    createField('oakridge', 'long-acre', 'Long Acre', 13.2),
    createField('oakridge', 'mill-meadow', 'Mill Meadow', 8.5),
    createField('oakridge', 'orchard', 'Old Orchard', null),
    createField('millbrook', 'river-flat', 'River Flat', 9.4),
    createField('hollow', 'top-field', 'Top Field', 11),
  ],
};
