import {ActionButton} from '../ActionButton/ActionButton';
import {ErrorBanner} from '../ErrorBanner/ErrorBanner';

/** Runs the `submission` of `useAsyncAction`, with its error above the button. */
export function SubmitButton({submission, ...buttonProps}) {
  return (
    <>
      <ErrorBanner error={submission.error} />
      <ActionButton
        isBusy={submission.isPending}
        onPress={submission.run}
        {...buttonProps}
      />
    </>
  );
}
