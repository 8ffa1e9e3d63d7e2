import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Icon,
  IconButton,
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
import {formatMoney, formatPrice} from '../../../utils';
import {getLineNotes} from './lineNotes';

const NOTE_ICONS = {
  error: 'alert-circle-outline',
  warning: 'alert-outline',
  primary: 'tag-outline',
  secondary: 'clock-outline',
};

export const EditableLineRow = observer(function EditableLineRow({
  editor,
  line,
  currency,
  onType,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  // A narrow row has no room for the remove button, so minus removes the line.
  const hasRemoveButton = !useIsNarrow();
  const {name, unit, product} = line;
  const price = formatPrice(line.price, currency);

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <ThemedText variant="rowTitle" numberOfLines={3} style={styles.fill}>
          {name}
        </ThemedText>
        <ThemedText variant="rowTitle">
          {formatMoney(line.sum, currency)}
        </ThemedText>
      </View>
      <View style={styles.controls}>
        <View style={styles.factors}>
          <QuantityStepper
            name={name}
            qty={line.qty}
            canDecrease={line.canDecrease || !hasRemoveButton}
            onDecrease={() => editor.decreaseLine(line)}
            onIncrease={() => line.addQty('1')}
            onType={() => onType({line, product, field: 'qty'})}
          />
          <ThemedText variant="caption" color="secondary">
            {unit ? `${unit} ×` : '×'}
          </ThemedText>
          <PressableScale
            aria-label={t('orderEntry.price.label', {name, price})}
            onPress={() => onType({line, product, field: 'price'})}
            style={styles.price}>
            <ThemedText variant="label">{price}</ThemedText>
          </PressableScale>
        </View>
        {hasRemoveButton && (
          <IconButton
            icon="trash-can-outline"
            size={20}
            color="secondary"
            label={t('orderEntry.edit.remove', {name})}
            onPress={() => editor.removeLine(line)}
            style={styles.removeButton}
          />
        )}
      </View>
      {getLineNotes(editor, line, currency).map(({tone, text}) => (
        <View key={text} style={styles.note}>
          <Icon name={NOTE_ICONS[tone]} size={14} color={tone} />
          <ThemedText variant="captionStrong" color={tone} style={styles.fill}>
            {text}
          </ThemedText>
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  row: {gap: 6, paddingVertical: 10},
  heading: {flexDirection: 'row', gap: SPACING.md},
  fill: {flex: 1},
  controls: {flexDirection: 'row', alignItems: 'flex-start'},
  factors: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  price: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.input,
  },
  removeButton: {marginRight: -SPACING.md},
  note: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
}));
