import {countBy} from 'es-toolkit/array/countBy';
import {uniqBy} from 'es-toolkit/array/uniqBy';
import {reviewLoads} from '../../counting/reviewLoads';
import {isActiveCorrection} from '../../models/correction';
import type {Operation} from '../../models/operation';
import type {OperationRecord} from '../../models/operationRecord';
import {describeCorrection} from '../../utils/correctionTexts';
import type {Localization} from '../../utils/localization';
import {describeWarning} from '../../utils/warningTexts';
import {createRow, createText, type Block, type Column} from './layout/blocks';
import type {Section} from './layout/paginate';

const COLUMNS: Column[] = [{widthPt: 120}, {}];

interface CorrectionNote {
  effect: 'add' | 'remove' | 'addReversed' | 'removeReversed' | 'open';
  sentence: string;
}

function listCorrectionNotes(
  record: OperationRecord,
  localization: Localization,
): CorrectionNote[] {
  const {utcOffsetMin} = record.operation;
  // The loads of an operation that was entered by hand need no sentence each.
  const corrections = record.corrections.filter(
    ({cause, note}) => cause !== 'manual_entry' || note,
  );
  const openFindings = reviewLoads(record).filter(
    ({status}) => status === 'open',
  );
  return [
    ...corrections.map((correction): CorrectionNote => ({
      effect: isActiveCorrection(correction)
        ? correction.type
        : `${correction.type}Reversed`,
      sentence: describeCorrection(correction, utcOffsetMin, localization),
    })),
    ...openFindings.map((finding): CorrectionNote => ({
      effect: 'open',
      sentence: describeCorrection(finding, utcOffsetMin, localization),
    })),
  ];
}

function getNoteKey({effect, sentence}: CorrectionNote): string {
  return `${effect} ${sentence}`;
}

/** One sentence per correction and open finding; identical ones share a row. */
export function createCorrectionRows(
  record: OperationRecord,
  localization: Localization,
): Block[] {
  const notes = listCorrectionNotes(record, localization);
  const loadCounts = countBy(notes, getNoteKey);
  return uniqBy(notes, getNoteKey).map(note => {
    const effect = localization.t(`pdf.correction.${note.effect}`, {
      loadCount: loadCounts[getNoteKey(note)],
    });
    return createRow('note', COLUMNS, [
      createText('strong', effect),
      createText('body', note.sentence),
    ]);
  });
}

export function createCountSummary(
  {autoCount, finalCount}: Operation,
  {t}: Localization,
): Block {
  return createText(
    'value',
    autoCount === finalCount
      ? t('pdf.operation.uncorrected', {autoCount})
      : t('pdf.operation.corrected', {autoCount, finalCount}),
  );
}

export function createWarningSection(
  {warnings, mode}: Operation,
  localization: Localization,
): Section {
  return {
    header: createText('value', localization.t('pdf.operation.warnings')),
    rows: warnings.map(warning => {
      const {title, message} = describeWarning(warning, mode, localization);
      return createRow('note', COLUMNS, [
        createText('warning', title),
        createText('body', message),
      ]);
    }),
  };
}
