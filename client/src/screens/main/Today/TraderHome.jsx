import {useNavigation} from '@react-navigation/native';
import {isPositive} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Card,
  DailySalesChart,
  HeroCard,
  HeroRow,
  ListRow,
  QueryView,
  RowGroup,
  SectionHeader,
  StatTile,
  ThemedText,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useOrderActions} from '../../../hooks/useOrderActions';
import {useStores} from '../../../hooks/useStores';
import {formatDate, formatQuantity, formatWholeMoney} from '../../../utils';
import {SalesOrderCard} from '../SalesOrderList/SalesOrderCard';
import {DashboardSkeleton} from './DashboardSkeleton';
import {FirstSteps} from './FirstSteps';

function SalesFigures({date, home, currency}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {monthSales, monthSum, monthOrderCount, todaySales} = home;
  const openTodayOrders = () =>
    navigation.navigate(SCREENS.salesOrderList, {from: date});
  return (
    <HeroRow
      hero={
        <HeroCard
          icon="chart-line"
          label={t('today.monthSales', {month: formatDate(date, 'monthName')})}
          value={formatWholeMoney(monthSum, currency)}
          onPress={() =>
            navigation.navigate(SCREENS.salesOrderList, {
              from: monthSales[0].date,
              to: date,
            })
          }>
          <ThemedText variant="caption" color="onFill">
            {t('orders.list.orderCount', {count: monthOrderCount})}
          </ThemedText>
        </HeroCard>
      }>
      <StatTile
        label={t('common.dates.today')}
        value={formatWholeMoney(todaySales.sum, currency)}
        onPress={openTodayOrders}
      />
      <StatTile
        tone="success"
        label={t('today.ordersToday')}
        value={formatQuantity(todaySales.orderCount)}
        onPress={openTodayOrders}
      />
    </HeroRow>
  );
}

function MonthChart({days, currency}) {
  const {t} = useTranslation();
  const bestDay = days.reduce((best, day) =>
    Number(day.sum) > Number(best.sum) ? day : best,
  );
  const caption = t('today.bestDay', {
    amount: formatWholeMoney(bestDay.sum, currency),
  });
  return (
    <Card>
      <ThemedText role="heading" variant="rowTitle">
        {t('today.dailySales')}
      </ThemedText>
      <DailySalesChart
        days={days}
        label={`${t('today.dailySales')}. ${caption}`}
        caption={caption}
      />
    </Card>
  );
}

function OutOfStockGoods({products, totalCount}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hiddenCount = totalCount - products.length;
  return (
    <>
      <SectionHeader
        title={t('today.outOfStock', {totalCount})}
        action={
          hiddenCount > 0 && {
            label: t('common.tabs.goods'),
            onPress: () => navigation.navigate(SCREENS.goods),
          }
        }
      />
      <RowGroup>
        {products.map(product => (
          <ListRow
            key={product.id}
            icon="archive-alert-outline"
            tone="warning"
            title={product.name}
            subtitle={product.sku}
            value={formatQuantity(product.balance, product.unit)}
            valueColor="error"
            onPress={() =>
              navigation.navigate(SCREENS.product, {productId: product.id})
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

function TraderDashboard({date, home, currency}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openOrder, startOrder} = useOrderActions();
  return (
    <>
      <SalesFigures date={date} home={home} currency={currency} />
      <ActionButton
        variant="tinted"
        icon="plus"
        label={t('orders.newOrder')}
        onPress={() => startOrder()}
      />
      {isPositive(home.monthSum) && (
        <MonthChart days={home.monthSales} currency={currency} />
      )}
      {home.outOfStock.totalCount > 0 && (
        <OutOfStockGoods {...home.outOfStock} />
      )}
      <SectionHeader
        title={t('today.recentOrders')}
        action={{
          label: t('common.actions.seeAll'),
          onPress: () => navigation.navigate(SCREENS.salesOrders),
        }}
      />
      {home.recentOrders.map(order => (
        <SalesOrderCard
          key={order.id}
          order={order}
          currency={currency}
          hasDate
          onPress={() => openOrder(order)}
        />
      ))}
    </>
  );
}

export const TraderHome = observer(function TraderHome({date}) {
  const {companyStore, reportStore} = useStores();
  const {currency} = companyStore;
  const query = useLiveQuery(
    useCallback(() => reportStore.getTraderHome(date), [date, reportStore]),
  );
  return (
    <QueryView query={query} skeleton={<DashboardSkeleton />}>
      {home =>
        home.recentOrders.length > 0 ? (
          <TraderDashboard date={date} home={home} currency={currency} />
        ) : (
          <FirstSteps
            hasProducts={home.hasProducts}
            hasClients={home.hasClients}
          />
        )
      }
    </QueryView>
  );
});
