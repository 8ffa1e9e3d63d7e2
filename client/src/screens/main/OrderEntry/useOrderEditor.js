import {useCallback} from 'react';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';

/**
 * Returns the open editor, with its references kept current. Call it in an
 * observer: a late second tap on "New order" replaces the editor after mount.
 */
export function useOrderEditor() {
  const {editor} = useStores().salesOrderStore;
  useLiveQuery(useCallback(() => editor.loadReferences(), [editor]));
  return editor;
}

export function useUsualProducts(clientId) {
  const {salesOrderStore} = useStores();
  return useLiveQuery(
    useCallback(
      () => salesOrderStore.listUsualProducts(clientId),
      [clientId, salesOrderStore],
    ),
  );
}
