import {useState} from 'react';
import {useServices} from '../../context/RuntimeContext';
import {
  importArchive,
  restoreImportedArchive,
} from '../../redux/actions/reportActions';
import {useAppDispatch, useLocalization} from '../../redux/hooks/hooks';
import {ArchiveError} from '../../reports/backup/ArchiveError';
import {MAX_ARCHIVE_SIZE_MB} from '../../reports/backup/archiveFormat';
import type {RestorePreview} from '../../reports/backup/previewRestore';
import {useTask} from '../hooks/useTask';

type RestoreStep =
  | {name: 'pick'}
  | {name: 'preview'; preview: RestorePreview}
  | {name: 'done'; operationCount: number};

export function useRestore() {
  const {t} = useLocalization();
  const {documentPicker} = useServices();
  const dispatch = useAppDispatch();
  const {runTask, isRunning} = useTask();
  const [step, setStep] = useState<RestoreStep>({name: 'pick'});
  const [progressRatio, setProgressRatio] = useState(0);

  function describeFailure(error: unknown) {
    const cause = error instanceof ArchiveError ? error.code : 'storage';
    return {
      title: t('backup.failure.title'),
      message: t(`backup.failure.${cause}`, {maxSizeMb: MAX_ARCHIVE_SIZE_MB}),
    };
  }

  const pickArchive = () =>
    runTask(async () => {
      setProgressRatio(0);
      const uri = await documentPicker.pickDocument();
      if (uri) {
        const preview = await dispatch(importArchive(uri, setProgressRatio));
        setStep({name: 'preview', preview});
      }
    }, describeFailure);

  const restoreArchive = (includeDeleted: boolean) =>
    runTask(async () => {
      setProgressRatio(0);
      const result = await dispatch(
        restoreImportedArchive(includeDeleted, setProgressRatio),
      );
      setStep({name: 'done', operationCount: result.restoredOperationCount});
    }, describeFailure);

  return {
    step,
    progressRatio: isRunning ? progressRatio : null,
    pickArchive,
    restoreArchive,
  };
}
