import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../../components';

/**
 * Adds every due product at its usual quantity. It stays in place once they
 * are added, so that the rows below do not move under the user's finger.
 */
export const AddDueButton = observer(function AddDueButton({
  editor,
  usualProducts,
  ...buttonProps
}) {
  const {t} = useTranslation();
  const count = editor.getMissingDueProducts(usualProducts).length;
  return (
    <ActionButton
      isCompact
      variant="tinted"
      icon={count > 0 ? 'playlist-plus' : 'check'}
      label={
        count > 0 ? t('orderEntry.addDue', {count}) : t('orderEntry.dueAdded')
      }
      isDisabled={count === 0}
      onPress={() => editor.addDueProducts(usualProducts)}
      {...buttonProps}
    />
  );
});
