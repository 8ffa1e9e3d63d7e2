import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Banner,
  BottomSheet,
  ListRow,
  RowGroup,
} from '../../../components';
import {formatPrice, formatQuantity} from '../../../utils';

/** Shows what a connection test read, so the admin can recognize the database. */
export function SampleProductsSheet({
  result,
  companyCurrency,
  isVisible,
  onClose,
}) {
  const {t} = useTranslation();
  const currency = result.currency ?? companyCurrency;
  const hasProducts = result.products.length > 0;
  return (
    <BottomSheet
      title={t('admin.connection.testPassed')}
      subtitle={t(
        hasProducts
          ? 'admin.connection.sampleHint'
          : 'admin.connection.noProducts',
      )}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <ActionButton label={t('common.actions.done')} onPress={onClose} />
      }>
      {currency !== companyCurrency && (
        <Banner
          tone="warning"
          message={t('admin.connection.currencyChange', {
            from: companyCurrency,
            to: currency,
          })}
        />
      )}
      {hasProducts && (
        <RowGroup>
          {result.products.map((product, index) => (
            <ListRow
              key={index}
              title={product.name}
              subtitle={product.sku}
              value={formatPrice(product.price, currency)}
              valueCaption={formatQuantity(product.balance, product.unit)}
            />
          ))}
        </RowGroup>
      )}
    </BottomSheet>
  );
}
