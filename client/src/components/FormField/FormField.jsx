import {useController} from 'react-hook-form';
import {getValidationText} from '../../utils';
import {TextField} from '../TextField/TextField';

/** A TextField bound to react-hook-form. Error messages are validation codes. */
export function FormField({control, name, ...fieldProps}) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && getValidationText(fieldState.error.message)}
      {...fieldProps}
    />
  );
}
