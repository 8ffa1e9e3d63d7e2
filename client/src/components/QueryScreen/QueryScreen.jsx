import {useTranslation} from 'react-i18next';
import {EmptyListView} from '../EmptyListView/EmptyListView';
import {QueryView} from '../QueryView/QueryView';
import {ScreenContainer} from '../ScreenContainer/ScreenContainer';

/**
 * A screen about one record. `children(record)` renders the whole screen; until
 * `query` has a record, `header` stands over its loading, error or empty state.
 */
export function QueryScreen({query, header, children}) {
  const {t} = useTranslation();
  if (query.data) {
    return children(query.data);
  }
  return (
    <ScreenContainer header={header}>
      <QueryView
        query={query}
        empty={
          <EmptyListView
            icon="file-search-outline"
            tone="secondary"
            title={t('common.states.missingTitle')}
            message={t('common.states.missingMessage')}
          />
        }
      />
    </ScreenContainer>
  );
}
