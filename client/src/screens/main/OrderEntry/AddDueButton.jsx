import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {ActionButton, Banner} from '../../../components';

/**
 * Adds every due product at its usual quantity. A confirmation then takes its
 * place, so that the rows below do not move under the user's finger.
 */
export const AddDueButton = observer(function AddDueButton({
  editor,
  usualProducts,
}) {
  const {t} = useTranslation();
  const count = editor.getMissingDueProducts(usualProducts).length;
  if (count === 0) {
    return <Banner tone="success" title={t('orderEntry.dueAdded')} />;
  }
  return (
    <ActionButton
      isCompact
      variant="tinted"
      icon="playlist-plus"
      label={t('orderEntry.addDue', {count})}
      onPress={() => editor.addDueProducts(usualProducts)}
    />
  );
});
