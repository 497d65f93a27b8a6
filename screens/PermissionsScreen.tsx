import {Button} from '../components/common/Button';
import {Screen, ScreenContent, ScreenFooter} from '../components/common/Screen';
import {PermissionList} from '../components/permissions/PermissionList';
import type {ScreenProps} from '../navigation/routes';
import {useAppSelector, useLocalization} from '../redux/hooks/hooks';
import {selectLocationBlocker} from '../redux/slices/permissionsSlice';

export function PermissionsScreen({navigation}: ScreenProps<'Permissions'>) {
  const {t} = useLocalization();
  const blocker = useAppSelector(selectLocationBlocker);
  const closeScreen = () => navigation.goBack();

  return (
    <Screen
      title={t('permissions.title')}
      description={t(blocker ? 'permissions.missing' : 'permissions.ready')}
      onBack={closeScreen}>
      <ScreenContent>
        <PermissionList />
      </ScreenContent>
      <ScreenFooter>
        <Button
          variant={blocker ? 'secondary' : 'primary'}
          label={t('common.done')}
          onPress={closeScreen}
        />
      </ScreenFooter>
    </Screen>
  );
}
