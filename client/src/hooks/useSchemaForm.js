import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

/**
 * react-hook-form on a zod `schema`. `submit()` passes valid values to
 * `onSubmit`. If that throws VALIDATION_FAILED, each problem shows beside its
 * field; any other error is thrown again.
 */
export function useSchemaForm({schema, defaultValues, onSubmit}) {
  const form = useForm({resolver: zodResolver(schema), defaultValues});

  const submit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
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
