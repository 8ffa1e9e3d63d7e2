import {useCallback, useState} from 'react';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';

/** Returns the editor that was open at mount, with its references kept current. */
export function useOrderEditor() {
  const {salesOrderStore} = useStores();
  const [editor] = useState(salesOrderStore.editor);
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
