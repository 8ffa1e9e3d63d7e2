import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components';
import {SCREENS} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';
import {ARCHIVE_SOURCES} from './archiveSources';

/** A header button that appears once some products or clients are archived. */
export function ArchiveLink({entity}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const {data: archivedCount} = useLiveQuery(
    useCallback(() => ARCHIVE_SOURCES[entity].count(stores), [entity, stores]),
  );
  return (
    archivedCount > 0 && (
      <IconButton
        icon="archive-clock-outline"
        color="secondary"
        label={t(`archive.title.${entity}`)}
        onPress={() => navigation.navigate(SCREENS.archive, {entity})}
      />
    )
  );
}
