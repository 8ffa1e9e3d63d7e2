import {observer} from 'mobx-react-lite';
import {QueryView, SkeletonList} from '../../components';
import {useStores} from '../../hooks/useStores';
import {HistoryProgress} from '../main/Today/HistoryProgress';

/** A QueryView over orders, routes or plans, which waits for the first sync. */
export const HistoryQueryView = observer(function HistoryQueryView(viewProps) {
  const {syncStore} = useStores();
  return syncStore.isHistoryLoaded ? (
    <QueryView {...viewProps} />
  ) : (
    <>
      <HistoryProgress />
      <SkeletonList rowCount={4} />
    </>
  );
});
