import {ThemedText} from '../../../components';
import {getRefusalText} from './refusalText';

/** The start of a refused order's reason, for a list; nothing for another order. */
export function RefusalNote({order}) {
  return order.status === 'error' ? (
    <ThemedText variant="caption" color="error" numberOfLines={2}>
      {getRefusalText(order)}
    </ThemedText>
  ) : null;
}
