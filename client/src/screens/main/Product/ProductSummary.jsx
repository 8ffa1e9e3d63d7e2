import {compareDecimals, isPositive} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  FigureCard,
  IconTile,
  KeyValueRow,
  ProfileHeader,
  RowGroup,
} from '../../../components';
import {useCatalogTimestamp} from '../../../hooks/useCatalogTimestamp';
import {useStores} from '../../../hooks/useStores';
import {formatPrice, formatQuantity} from '../../../utils';
import {ArchivedBanner} from '../Archive/ArchivedBanner';

export const ProductSummary = observer(function ProductSummary({product}) {
  const {t} = useTranslation();
  const {catalogStore, companyStore} = useStores();
  const {isFreeMode, currency} = companyStore;
  const sourceText = useCatalogTimestamp('goods.fromAccounting');
  const {id, name, sku, group, barcode, unit, price, balance} = product;
  const restore = () => catalogStore.setProductArchived(id, false);

  return (
    <>
      {product.archived && (
        <ArchivedBanner onRestore={isFreeMode ? restore : undefined} />
      )}
      <ProfileHeader
        picture={<IconTile icon="archive" tone="warning" size={64} />}
        title={name}
        caption={group}
      />
      <FigureCard
        figures={[
          {
            label: t('goods.product.pricePerUnit', {unit}),
            value: formatPrice(price, currency),
          },
          {
            label: t('goods.fields.balance'),
            value: formatQuantity(balance, unit),
            color: isPositive(balance) ? 'text' : 'error',
          },
        ]}
        sourceText={sourceText}
      />
      {isFreeMode && compareDecimals(balance, '0') < 0 && (
        <Banner tone="warning" message={t('goods.product.negativeBalance')} />
      )}
      {Boolean(sku || barcode) && (
        <RowGroup>
          {sku ? (
            <KeyValueRow label={t('goods.fields.sku')} value={sku} />
          ) : null}
          {barcode ? (
            <KeyValueRow label={t('goods.fields.barcode')} value={barcode} />
          ) : null}
        </RowGroup>
      )}
    </>
  );
});
