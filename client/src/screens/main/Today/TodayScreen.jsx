import {toDateKey} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {ScreenContainer} from '../../../components';
import {useNow} from '../../../hooks/useNow';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {GreetingHeader} from './GreetingHeader';
import {RepHome} from './RepHome';
import {SyncBadge} from './SyncBadge';
import {TraderHome} from './TraderHome';

export const TodayScreen = observer(function TodayScreen() {
  const {isFreeMode, user} = useStores().companyStore;
  const now = useNow();
  const date = toDateKey(now);
  const Home = isFreeMode ? TraderHome : RepHome;
  return (
    <ScreenContainer
      onRefresh={useSyncRefresh()}
      header={
        <GreetingHeader
          now={now}
          userName={user?.name}
          badge={!isFreeMode && <SyncBadge />}
        />
      }>
      <Home key={date} date={date} />
    </ScreenContainer>
  );
});
