import {useNavigation} from '@react-navigation/native';
import {hasDifferentExternalTotal} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  Banner,
  Card,
  FittedText,
  KeyValueRow,
  ListRow,
  OrderStatusBadge,
  RowGroup,
  SectionHeader,
  ThemedText,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useStores} from '../../../hooks/useStores';
import {formatDate, formatMoney} from '../../../utils';
import {ProblemBanners, WaitBanner} from './OrderBanners';
import {StatusSteps} from './StatusSteps';

function TotalCard({order, currency, hasSteps}) {
  const {t} = useTranslation();
  return (
    <Card>
      <View>
        <View style={styles.totalHeading}>
          <ThemedText variant="caption" color="secondary">
            {t('orders.total')}
          </ThemedText>
          <View testID="orderStatus">
            <OrderStatusBadge status={order.status} />
          </View>
        </View>
        <FittedText variant="display">
          {formatMoney(order.total, currency)}
        </FittedText>
        {hasDifferentExternalTotal(order) && (
          <>
            <ThemedText variant="label">
              {t('orders.detail.externalTotal', {
                total: formatMoney(order.externalTotal, currency),
              })}
            </ThemedText>
            <ThemedText variant="caption" color="secondary">
              {t('orders.detail.externalTotalHint')}
            </ThemedText>
          </>
        )}
      </View>
      {hasSteps && <StatusSteps order={order} />}
    </Card>
  );
}

/** Everything on Order detail above the lines. */
export const OrderSummary = observer(function OrderSummary({details}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {company, currency, isFreeMode, userId} = useStores().companyStore;
  const {order, client, rep, notice} = details;
  const canHaveDocument =
    !isFreeMode && !['draft', 'cancelled'].includes(order.status);

  return (
    <>
      <ProblemBanners order={order} notice={notice} />
      <TotalCard order={order} currency={currency} hasSteps={!isFreeMode} />
      <WaitBanner order={order} />
      {isFreeMode && !company.name && order.status === 'accepted' && (
        <Banner
          icon="domain"
          message={t('orders.detail.noCompanyName')}
          onPress={() => navigation.navigate(SCREENS.companyEdit)}
        />
      )}
      <RowGroup>
        {client ? (
          <ListRow
            left={<Avatar name={client.name} />}
            title={client.name}
            subtitle={client.address}
            onPress={() =>
              navigation.navigate(SCREENS.client, {clientId: client.id})
            }
          />
        ) : (
          <ListRow
            icon="storefront-outline"
            title={t('orders.unknownClient')}
          />
        )}
        {rep && rep.id !== userId && (
          <KeyValueRow label={t('orders.detail.rep')} value={rep.name} />
        )}
        <KeyValueRow
          label={t('orders.detail.date')}
          value={formatDate(order.date)}
        />
        {order.deliveryDate && (
          <KeyValueRow
            label={t('orders.detail.delivery')}
            value={formatDate(order.deliveryDate)}
          />
        )}
        {canHaveDocument && (
          <KeyValueRow
            label={t('orders.detail.externalDocNo')}
            value={order.externalDocNo}
          />
        )}
        {order.comment && (
          <KeyValueRow
            isMultiline
            label={t('orders.detail.comment')}
            value={order.comment}
          />
        )}
      </RowGroup>
      <SectionHeader
        title={t('orders.items', {lineCount: order.lines.length})}
      />
    </>
  );
});

const styles = StyleSheet.create({
  totalHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
