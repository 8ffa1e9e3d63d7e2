import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

/**
 * react-hook-form on a zod `schema`. `submit()` passes valid values to
 * `onSubmit`. If that throws VALIDATION_FAILED, each problem shows beside its
 * field, as does an error whose code `fieldsByErrorCode` maps to a field. Any
 * other error is thrown again.
 */
export function useSchemaForm({
  schema,
  defaultValues,
  fieldsByErrorCode = {},
  onSubmit,
}) {
  const form = useForm({resolver: zodResolver(schema), defaultValues});

  const submit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      const errorField = fieldsByErrorCode[error.code];
      if (errorField) {
        form.setError(errorField, {cause: error}, {shouldFocus: true});
        return;
      }
      const problems = error.code === 'VALIDATION_FAILED' ? error.details : [];
      const fieldProblems = problems.filter(
        ({field}) => field in defaultValues,
      );
      if (fieldProblems.length === 0) {
        throw error;
      }
      for (const {field, code} of fieldProblems) {
        form.setError(field, {message: code}, {shouldFocus: true});
      }
    }
  });

  return {...form, submit};
}
