import {useNavigation} from '@react-navigation/native';
import {useIsBackupOverdueQuery} from '../../redux/api/recordsApi';
import {useLocalization, useSettings} from '../../redux/hooks/hooks';
import {ShieldAlert} from '../common/icons';
import {NoticeLink} from '../common/NoticeLink';

export function BackupReminder() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const {data: isOverdue} = useIsBackupOverdueQuery(useSettings().lastBackupAt);
  return (
    isOverdue && (
      <NoticeLink
        tone="info"
        icon={ShieldAlert}
        label={t('backup.reminder')}
        onPress={() => navigation.navigate('Settings')}
      />
    )
  );
}
