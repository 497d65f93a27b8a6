import {useNavigation} from '@react-navigation/native';
import {useAppSelector, useLocalization} from '../../redux/hooks/hooks';
import {selectLocationBlocker} from '../../redux/slices/permissionsSlice';
import {useConfirm} from '../dialogs/useConfirm';

/** Returns a function that runs `action`, or explains which permission is missing. */
export function useLocationGate() {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const blocker = useAppSelector(selectLocationBlocker);

  return async (action: () => void | Promise<void>) => {
    if (!blocker) {
      await action();
      return;
    }
    const isConfirmed = await confirm({
      title: t(`permissions.blocker.${blocker}.title`),
      message: t(`permissions.blocker.${blocker}.remedy`),
      confirmLabel: t('permissions.setUp'),
    });
    if (isConfirmed) {
      navigation.navigate('Permissions');
    }
  };
}
