import {useState} from 'react';
import {useServices} from '../../context/RuntimeContext';
import {runExport, type CreateFile} from '../../redux/actions/reportActions';
import {useAppDispatch, useLocalization} from '../../redux/hooks/hooks';
import type {ShareResult, ShareService} from '../../services/ShareService';
import {useTask} from '../hooks/useTask';

/** Creates a file, showing progress, and hands it to a system dialog. */
export function useExport() {
  const {t} = useLocalization();
  const {shareService} = useServices();
  const dispatch = useAppDispatch();
  const {runTask} = useTask();
  const [progressRatio, setProgressRatio] = useState<number | null>(null);

  function exportFile(
    createFile: CreateFile,
    delivery: keyof ShareService,
    onDialogClosed?: (result: ShareResult) => Promise<void>,
  ) {
    let isFileCreated = false;
    return runTask(
      async () => {
        setProgressRatio(0);
        const file = await dispatch(
          runExport(createFile, setProgressRatio),
        ).finally(() => setProgressRatio(null));
        isFileCreated = true;
        const result = await shareService[delivery](file);
        await onDialogClosed?.(result);
      },
      () =>
        t(isFileCreated ? 'common.shareFailure' : 'common.exportFailure', {
          returnObjects: true,
        }),
    );
  }

  return {exportFile, progressRatio};
}
