import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef} from 'react';
import {useLocalization} from '../../redux/hooks/hooks';
import {useConfirm} from '../dialogs/useConfirm';

/**
 * Asks before the screen closes with unsaved changes. Returns a function that
 * disables the question; call it after saving, before navigating away.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDisabledRef = useRef(false);

  async function dispatchIfConfirmed(action: NavigationAction) {
    const isConfirmed =
      isDisabledRef.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasChanges, ({data}) => {
    void dispatchIfConfirmed(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
