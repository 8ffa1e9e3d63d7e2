import {useRef, useState} from 'react';

/**
 * Returns `{submit, isSubmitting, error}` for a react-hook-form `form`. What
 * `onSubmit(values)` throws becomes `error`, unless `fieldsByErrorCode` names
 * the field to show it under.
 */
export function useFormSubmit(form, onSubmit, fieldsByErrorCode = {}) {
  const [error, setError] = useState(null);
  // The keyboard's return key and the button share this guard.
  const isSubmittingRef = useRef(false);

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (cause) {
      const fieldName = fieldsByErrorCode[cause.code];
      if (fieldName) {
        form.setError(fieldName, {type: 'submit', cause}, {shouldFocus: true});
      } else {
        setError(cause);
      }
    }
  }

  async function submit() {
    if (!isSubmittingRef.current) {
      isSubmittingRef.current = true;
      setError(null);
      await form.handleSubmit(submitValues)();
      isSubmittingRef.current = false;
    }
  }

  return {submit, isSubmitting: form.formState.isSubmitting, error};
}
