import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useServices} from '../../context/RuntimeContext';
import {getLocalDate} from '../../models/localDate';
import {useLocalization, useSettings} from '../../redux/hooks/hooks';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Download, ShieldAlert, ShieldCheck} from '../common/icons';
import {IconTile} from '../common/IconTile';
import {layout} from '../common/layout';
import {ListRowContent} from '../common/ListRow';
import {BackupButton} from './BackupButton';

export function BackupCard() {
  const {t, formatDate} = useLocalization();
  const {clock} = useServices();
  const navigation = useNavigation();
  const {lastBackupAt} = useSettings();
  const backupDate =
    lastBackupAt !== null &&
    getLocalDate(lastBackupAt, clock.getUtcOffsetMin(lastBackupAt));

  return (
    <Card>
      <View style={layout.row}>
        <ListRowContent
          leading={<IconTile icon={backupDate ? ShieldCheck : ShieldAlert} />}
          title={
            backupDate
              ? t('backup.last', {date: formatDate(backupDate, 'short')})
              : t('backup.never')
          }
          description={t('backup.description')}
        />
      </View>
      <BackupButton variant="primary" />
      <Button
        variant="secondary"
        size="small"
        icon={Download}
        label={t('backup.restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
    </Card>
  );
}
