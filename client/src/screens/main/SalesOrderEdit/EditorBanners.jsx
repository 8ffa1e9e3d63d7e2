import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useStores} from '../../../hooks/useStores';
import {RefusalBanner} from '../SalesOrder/RefusalBanner';

/** What the user should know about the whole order. None of it blocks Send. */
export const EditorBanners = observer(function EditorBanners({editor}) {
  const {t} = useTranslation();
  const {userId} = useStores().companyStore;
  const {order} = editor.writer;
  const {changedPriceCount, outdatedPriceCount, outOfStockCount, omittedNames} =
    editor;

  return (
    <>
      {order.status === 'error' && <RefusalBanner order={order} />}
      {order.repId !== userId && (
        <Banner
          icon="account-outline"
          message={t('orderEntry.edit.otherRep')}
        />
      )}
      {editor.client?.archived && (
        <Banner tone="warning" message={t('orderEntry.edit.archivedClient')} />
      )}
      {changedPriceCount > 0 && (
        <Banner
          icon="tag-outline"
          message={t('orderEntry.edit.changedPrices', {
            count: changedPriceCount,
          })}
          action={{
            label: t('orderEntry.edit.keepLastPrices'),
            onPress: () => editor.applyLastPrices(),
          }}
        />
      )}
      {outdatedPriceCount > 0 && (
        <Banner
          icon="tag-outline"
          message={t('orderEntry.edit.outdatedPrices', {
            count: outdatedPriceCount,
          })}
          action={{
            label: t('orderEntry.edit.useListPrices'),
            onPress: () => editor.applyListPrices(),
          }}
        />
      )}
      {omittedNames.length > 0 && (
        <Banner
          tone="warning"
          title={t('orderEntry.edit.omitted')}
          message={omittedNames.join(', ')}
        />
      )}
      {outOfStockCount > 0 && (
        <Banner
          tone="warning"
          message={t('orderEntry.edit.outOfStock', {count: outOfStockCount})}
        />
      )}
    </>
  );
});
