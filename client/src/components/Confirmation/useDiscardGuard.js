import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation} from './Confirmation';

/**
 * Asks before the user leaves a screen that `hasChanges`. Returns
 * `allowLeaving`: call it after a save, before navigating away.
 */
export function useDiscardGuard(hasChanges) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({data}) => {
    const canLeave =
      isLeavingAllowedRef.current ||
      (await confirm({
        title: t('common.unsavedChanges.title'),
        message: t('common.unsavedChanges.message'),
        confirmLabel: t('common.unsavedChanges.discard'),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
