import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyListView,
  ListRow,
  PagedList,
  ScreenContainer,
  ScreenHeader,
} from '../../../components';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {useStores} from '../../../hooks/useStores';
import {ARCHIVE_SOURCES} from './archiveSources';

export function ArchiveScreen({navigation, route}) {
  const {t} = useTranslation();
  const stores = useStores();
  const {entity} = route.params;
  const source = ARCHIVE_SOURCES[entity];
  const records = usePagedQuery(
    useCallback(page => source.list(stores, page), [source, stores]),
  );

  return (
    <ScreenContainer
      isScrollable={false}
      header={<ScreenHeader title={t(`archive.title.${entity}`)} />}>
      <PagedList
        query={records}
        renderItem={({item}) => (
          <ListRow
            title={item.name}
            subtitle={source.getSubtitle(item)}
            onPress={() => source.open(navigation, item.id)}
          />
        )}
        empty={
          <EmptyListView
            icon="archive-check-outline"
            title={t('archive.emptyTitle')}
            message={t('archive.emptyMessage')}
          />
        }
      />
    </ScreenContainer>
  );
}
