import {noop} from 'es-toolkit/function/noop';
import {previewRestore} from '../../reports/backup/previewRestore';
import {restoreBackup} from '../../reports/backup/restoreBackup';
import type {ReportContext} from '../../reports/reportContext';
import {TEMPORARY_DIRECTORY} from '../../services/FileStore';
import type {ExportFile} from '../../services/ShareService';
import {createCommand} from './createCommand';
import {updateSettings} from './settingsActions';

const IMPORTED_ARCHIVE_PATH = `${TEMPORARY_DIRECTORY}/imported.zip`;

type OnProgress = ReportContext['onProgress'];

export type CreateFile = (context: ReportContext) => Promise<ExportFile>;

export const runExport = createCommand(
  (context, createFile: CreateFile, onProgress: OnProgress) =>
    createFile({...context, onProgress}),
);

/** Copies the picked file into app storage, and describes what it holds. */
export const importArchive = createCommand(
  async (context, sourceUri: string, onProgress: OnProgress) => {
    await context.services.fileStore.importFile(
      sourceUri,
      IMPORTED_ARCHIVE_PATH,
    );
    return previewRestore({...context, onProgress}, IMPORTED_ARCHIVE_PATH);
  },
);

export const restoreImportedArchive = createCommand(
  async (context, includeDeleted: boolean, onProgress: OnProgress) => {
    const result = await restoreBackup(
      {...context, onProgress},
      IMPORTED_ARCHIVE_PATH,
      {includeDeleted},
    );
    if (result.settings) {
      // The records are committed, so the restore must not be reported as failed.
      await context.dispatch(updateSettings(result.settings)).catch(noop);
    }
    return result;
  },
  ['Vehicle', 'Farm', 'Operation'],
);
