import {useIsBackupOverdueQuery} from '../../redux/api/recordsApi';
import {useLocalization, useSettings} from '../../redux/hooks/hooks';
import {BackupButton} from '../backup/BackupButton';
import {ShieldAlert} from '../common/icons';
import {Notice} from '../common/Notice';

export function BackupReminder() {
  const {t} = useLocalization();
  const {lastBackupAt} = useSettings();
  const {data: isOverdue} = useIsBackupOverdueQuery(lastBackupAt);
  return (
    isOverdue && (
      <Notice
        tone="info"
        icon={ShieldAlert}
        title={t('backup.reminder.title')}
        message={t('backup.reminder.message')}>
        <BackupButton variant="secondary" />
      </Notice>
    )
  );
}
