import {compareDecimals} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {ListRow, ThemedText} from '../../../components';
import {formatPrice, formatQuantity} from '../../../utils';

export function GoodsRow({product, currency, onPress}) {
  const {t} = useTranslation();
  const {name, sku, group, unit, price, balance} = product;
  const balanceSign = compareDecimals(balance, '0');
  const isOutOfStock = balanceSign === 0;
  // The balance carries the unit; without a balance the subtitle does.
  const details = [sku, group, isOutOfStock && unit].filter(Boolean);
  return (
    <ListRow
      title={name}
      subtitle={details.join(' · ')}
      value={formatPrice(price, currency)}
      valueCaption={
        balanceSign > 0 ? (
          formatQuantity(balance, unit)
        ) : (
          <ThemedText variant="captionStrong" color="error">
            {isOutOfStock
              ? t('goods.outOfStock')
              : formatQuantity(balance, unit)}
          </ThemedText>
        )
      }
      onPress={onPress}
    />
  );
}
