import {createContext, useCallback, useContext, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../ActionButton/ActionButton';
import {BottomSheet} from '../BottomSheet/BottomSheet';
import {ThemedText} from '../ThemedText/ThemedText';

const ConfirmationContext = createContext(null);

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`,
 * which resolves to the answer once its sheet is hidden. Call it while no other
 * sheet is open.
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}

export function ConfirmationProvider({children}) {
  const {t} = useTranslation();
  const [request, setRequest] = useState(null);
  const [answer, setAnswer] = useState(null);
  const resolveRef = useRef(null);

  const confirm = useCallback(
    options =>
      new Promise(resolve => {
        // A request that is replaced before its answer counts as declined.
        resolveRef.current?.(false);
        resolveRef.current = resolve;
        setAnswer(null);
        setRequest(options);
      }),
    [],
  );

  return (
    <ConfirmationContext value={confirm}>
      {children}
      {request && (
        <BottomSheet
          isVisible={answer === null}
          title={request.title}
          onClose={() => setAnswer(false)}
          onHidden={() => resolveRef.current(answer === true)}
          footer={
            <>
              <ActionButton
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => setAnswer(true)}
              />
              <ActionButton
                label={request.cancelLabel ?? t('common.actions.cancel')}
                variant="neutral"
                onPress={() => setAnswer(false)}
              />
            </>
          }>
          <ThemedText color="secondary">{request.message}</ThemedText>
        </BottomSheet>
      )}
    </ConfirmationContext>
  );
}
