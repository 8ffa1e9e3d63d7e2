import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, RADIUS, SIZES} from '../../constants';
import {formatQuantity} from '../../utils';
import {IconButton} from '../IconButton/IconButton';
import {PressableScale} from '../PressableScale/PressableScale';
import {ThemedText} from '../ThemedText/ThemedText';

/** `name` is the product's, for the labels. A tap on the number calls `onType`. */
export function QuantityStepper({
  name,
  qty,
  canDecrease = true,
  onDecrease,
  onIncrease,
  onType,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const quantity = formatQuantity(qty);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        size={20}
        label={t('orders.stepper.decrease', {name})}
        isDisabled={!canDecrease}
        onPress={onDecrease}
      />
      <PressableScale
        aria-label={t('orders.stepper.quantity', {name, quantity})}
        onPress={onType}
        style={styles.quantity}>
        <ThemedText variant="section">{quantity}</ThemedText>
      </PressableScale>
      <IconButton
        icon="plus"
        size={20}
        label={t('orders.stepper.increase', {name})}
        onPress={onIncrease}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({tones}) => ({
  stepper: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: tones.primary.tint,
  },
  quantity: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
  },
}));
