import {useServices} from '../../context/RuntimeContext';
import {useLocalization} from '../../redux/hooks/hooks';
import {createBackup} from '../../reports/backup/createBackup';
import type {ShareResult} from '../../services/ShareService';
import {Button} from '../common/Button';
import {Upload} from '../common/icons';
import {useConfirm} from '../dialogs/useConfirm';
import {TaskProgress} from '../export/TaskProgress';
import {useExport} from '../export/useExport';
import {useUpdateSettings} from '../hooks/useUpdateSettings';

export function BackupButton({variant}: {variant: 'primary' | 'secondary'}) {
  const {t} = useLocalization();
  const {clock} = useServices();
  const confirm = useConfirm();
  const updateSettings = useUpdateSettings();
  const {exportFile, progressRatio} = useExport();

  async function confirmDelivery(result: ShareResult) {
    return result === 'unknown'
      ? confirm(t('backup.deliveryQuestion', {returnObjects: true}))
      : result === 'completed';
  }

  function shareBackup() {
    // Records that change during the export may not be in the archive.
    const lastBackupAt = clock.now();
    return exportFile(createBackup, 'shareFile', async result => {
      if (await confirmDelivery(result)) {
        await updateSettings({lastBackupAt});
      }
    });
  }

  return (
    <>
      <TaskProgress ratio={progressRatio} />
      <Button
        variant={variant}
        size="small"
        icon={Upload}
        label={t('backup.create')}
        onPress={shareBackup}
      />
    </>
  );
}
