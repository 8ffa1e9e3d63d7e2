import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants';
import {EmptyListView} from '../EmptyListView/EmptyListView';
import {ErrorView} from '../ErrorView/ErrorView';
import {GroupedRow} from '../GroupedRow/GroupedRow';
import {useRefreshControl} from '../ScreenContainer/useRefreshControl';
import {SkeletonList} from '../Skeleton/Skeleton';

const getItemId = item => item.id;

// By default FlashList pins the first visible row, which hides new top rows.
const UNPINNED_POSITION = {disabled: true};

function NoResultsView({onClearFilters}) {
  const {t} = useTranslation();
  return (
    <EmptyListView
      icon="magnify"
      tone="secondary"
      title={t('common.states.noResultsTitle')}
      message={t('common.states.noResultsMessage')}
      secondaryAction={
        onClearFilters && {
          label: t('common.states.clearFilters'),
          onPress: onClearFilters,
        }
      }
    />
  );
}

/**
 * Renders a `usePagedQuery` result in every state. With no items it shows
 * `empty`, or `noResults` if `isFiltered`. Rows form one card if
 * `isGrouped`, and are spaced apart otherwise. `header` scrolls with the rows
 * and remounts when the list becomes empty, so keep a search field outside.
 */
export function PagedList({
  query,
  renderItem,
  isGrouped = true,
  isFiltered = false,
  onClearFilters,
  noResults = <NoResultsView onClearFilters={onClearFilters} />,
  empty,
  header,
  onRefresh,
  ...listProps
}) {
  const {items, error, isLoading, loadMore, reload} = query;
  const scrollProps = {
    refreshControl: useRefreshControl(onRefresh),
    keyboardShouldPersistTaps: 'handled',
  };

  function renderPlaceholder() {
    if (error) {
      return <ErrorView error={error} onRetry={reload} />;
    }
    if (isLoading) {
      return <SkeletonList />;
    }
    return isFiltered ? noResults : empty;
  }

  function renderRow(info) {
    return isGrouped ? (
      <GroupedRow
        isFirst={info.index === 0}
        isLast={info.index === items.length - 1}>
        {renderItem(info)}
      </GroupedRow>
    ) : (
      <View style={styles.spacedRow}>{renderItem(info)}</View>
    );
  }

  if (error || items.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={[styles.content, styles.placeholder]}
        {...scrollProps}>
        {header}
        {renderPlaceholder()}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderRow}
      keyExtractor={getItemId}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={UNPINNED_POSITION}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      contentContainerStyle={styles.content}
      {...scrollProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  placeholder: {flexGrow: 1, gap: SPACING.md},
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
  spacedRow: {paddingBottom: SPACING.md},
});
