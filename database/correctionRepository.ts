import type {Correction} from '../models/correction';
import type {SqlExecutor} from './connection';
import {
  parseJsonColumn,
  selectChildRows,
  toJsonColumn,
  upsertRows,
} from './rows';

type CorrectionRow = ReturnType<typeof toRow>;

function toRow({evidence, ...columns}: Correction) {
  return {...columns, evidenceJson: toJsonColumn(evidence)};
}

function toCorrection({evidenceJson, ...columns}: CorrectionRow): Correction {
  return {...columns, evidence: parseJsonColumn(evidenceJson)};
}

export async function listCorrections(
  executor: SqlExecutor,
  operationIds: string[],
): Promise<Correction[]> {
  const rows = await selectChildRows<CorrectionRow>(
    executor,
    'corrections',
    operationIds,
  );
  return rows.map(toCorrection);
}

export function saveCorrections(
  executor: SqlExecutor,
  corrections: Correction[],
): Promise<void> {
  return upsertRows(executor, 'corrections', corrections.map(toRow));
}
