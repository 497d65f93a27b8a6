import {normalizeName, type Farm, type Field} from '../../models/farm';
import type {MasterData} from '../../models/masterData';

export interface RowMerge<Row> {
  /** The rows to insert or update. */
  changedRows: Row[];
  /** Maps an archived id to the stored row that it matched under another id. */
  idMap: Map<string, string>;
}

function indexById<Row extends {id: string}>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map(row => [row.id, row]));
}

/**
 * A row with the same id is the same row, so the newer copy wins. A row that
 * `findMatchId` finds was entered separately, and keeps its stored values.
 */
function mergeRows<Row extends Farm | Field>(
  archivedRows: Row[],
  storedRows: Row[],
  findMatchId: (archivedRow: Row) => string | undefined,
): RowMerge<Row> {
  const storedById = indexById(storedRows);
  const merge: RowMerge<Row> = {changedRows: [], idMap: new Map()};
  for (const row of archivedRows) {
    const storedRow = storedById.get(row.id);
    const matchId = storedRow ? undefined : findMatchId(row);
    if (matchId) {
      merge.idMap.set(row.id, matchId);
    } else if (!storedRow || row.updatedAt > storedRow.updatedAt) {
      merge.changedRows.push(row);
    }
  }
  return merge;
}

/** Omits the stored rows that the archive holds too: its own rows are distinct. */
function indexUnmatchedIds<Row extends Farm | Field>(
  archivedRows: Row[],
  storedRows: Row[],
  getKey: (row: Row) => string,
): Map<string, string> {
  const archivedById = indexById(archivedRows);
  return new Map(
    storedRows
      .filter(row => !archivedById.has(row.id))
      .map(row => [getKey(row), row.id]),
  );
}

/**
 * A field that an earlier restore added identifies the farm that was matched
 * then, even if that farm has been renamed since.
 */
function mapFarmIdsByField(
  archived: MasterData,
  stored: MasterData,
): Map<string, string> {
  const storedFields = indexById(stored.fields);
  const farmIds = new Map<string, string>();
  for (const field of archived.fields) {
    const storedField = storedFields.get(field.id);
    if (storedField) {
      farmIds.set(field.farmId, storedField.farmId);
    }
  }
  return farmIds;
}

export function mergeFarms(
  archived: MasterData,
  stored: MasterData,
): RowMerge<Farm> {
  const getKey = (farm: Farm) => normalizeName(farm.name);
  const idsByField = mapFarmIdsByField(archived, stored);
  const idsByName = indexUnmatchedIds(archived.farms, stored.farms, getKey);
  return mergeRows(
    archived.farms,
    stored.farms,
    farm => idsByField.get(farm.id) ?? idsByName.get(getKey(farm)),
  );
}

/** Names match only within one farm. */
export function mergeFields(
  archived: MasterData,
  stored: MasterData,
  farmIdMap: Map<string, string>,
): RowMerge<Field> {
  const getKey = (field: Field) =>
    `${field.farmId} ${normalizeName(field.name)}`;
  const archivedFields = archived.fields.map(field => ({
    ...field,
    farmId: farmIdMap.get(field.farmId) ?? field.farmId,
  }));
  const idsByName = indexUnmatchedIds(archivedFields, stored.fields, getKey);
  return mergeRows(archivedFields, stored.fields, field =>
    idsByName.get(getKey(field)),
  );
}
