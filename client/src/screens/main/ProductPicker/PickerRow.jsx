import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Icon,
  PressableScale,
  QuantityStepper,
  ThemedText,
} from '../../../components';
import {
  createThemedStyles,
  RADIUS,
  SIZES,
  SPACING,
  useIsNarrow,
} from '../../../constants';
import {formatPrice, formatQuantity} from '../../../utils';
import {addToOrder} from '../OrderEntry/addToOrder';
import {formatDueReason} from './usualText';

function StockText({product, stock}) {
  const {t} = useTranslation();
  const quantity = formatQuantity(product.balance, product.unit);
  if (stock.isOutOfStock) {
    return (
      <ThemedText variant="captionStrong" color="error">
        {t('orderEntry.stock.out')}
      </ThemedText>
    );
  }
  return stock.isShort && !stock.unsentQty ? (
    <ThemedText variant="captionStrong" color="warning">
      {t('orderEntry.stock.only', {quantity})}
    </ThemedText>
  ) : (
    quantity
  );
}

function Note({color = 'secondary', children}) {
  const variant = color === 'secondary' ? 'caption' : 'captionStrong';
  return (
    <ThemedText variant={variant} color={color}>
      {children}
    </ThemedText>
  );
}

/** The client's history with the product, and the user's unsent orders of it. */
function HistoryNotes({product, stock, currency}) {
  const {t} = useTranslation();
  const {unit, usual} = product;
  return (
    <>
      {usual && (
        <Note>
          {t('orderEntry.usual.lastTime', {
            quantity: formatQuantity(usual.lastQty, unit),
            price: formatPrice(usual.lastPrice, currency),
          })}
        </Note>
      )}
      {usual?.intervalDays ? (
        <Note color={usual.isDue ? 'success' : 'secondary'}>
          {formatDueReason(usual)}
        </Note>
      ) : null}
      {stock.unsentQty && (
        <Note color={stock.isShort ? 'warning' : 'secondary'}>
          {t('orderEntry.stock.unsent', {
            unsent: formatQuantity(stock.unsentQty),
            balance: formatQuantity(product.balance, unit),
          })}
        </Note>
      )}
    </>
  );
}

/** A product with its stepper. Its quantity lives in `editor`, not in the row. */
export const PickerRow = observer(function PickerRow({
  editor,
  product,
  currency,
  onType,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isStacked = useIsNarrow();
  const line = editor.findLine(product.id);
  const initialQty = product.usual?.usualQty ?? '1';
  const typeQuantity = () => onType({line, product, field: 'qty'});
  const stock = editor.getStock(product, line?.qty ?? '0');
  const history = (
    <HistoryNotes product={product} stock={stock} currency={currency} />
  );
  const title = (
    <ThemedText variant="rowTitle" numberOfLines={3}>
      {product.name}
    </ThemedText>
  );

  return (
    <View style={styles.row}>
      {isStacked && title}
      <View style={styles.columns}>
        <PressableScale
          pressedScale={0.985}
          onPress={typeQuantity}
          style={styles.texts}>
          {!isStacked && title}
          <Note>
            {`${formatPrice(line?.price ?? product.price, currency)} · `}
            <StockText product={product} stock={stock} />
          </Note>
          {!product.usual && product.sku ? <Note>{product.sku}</Note> : null}
          {!isStacked && history}
        </PressableScale>
        {line ? (
          <QuantityStepper
            name={product.name}
            qty={line.qty}
            onDecrease={() => editor.decreaseLine(line)}
            onIncrease={() => line.addQty('1')}
            onType={typeQuantity}
          />
        ) : (
          <PressableScale
            aria-label={t('orderEntry.picker.add', {name: product.name})}
            pressedScale={0.9}
            onPress={() => addToOrder(editor, product, initialQty)}
            style={styles.addButton}>
            <Icon name="plus" size={20} color="primary" />
            {initialQty !== '1' && (
              <ThemedText variant="rowTitle" color="primary">
                {formatQuantity(initialQty)}
              </ThemedText>
            )}
          </PressableScale>
        )}
      </View>
      {isStacked && history}
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  row: {gap: 2, paddingVertical: 10},
  columns: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  texts: {flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget},
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: RADIUS.control,
  },
}));
