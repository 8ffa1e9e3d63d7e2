import {useController} from 'react-hook-form';
import {getErrorText, getValidationText} from '../../utils';
import {TextField} from '../TextField/TextField';

/** `cause` is a thrown error that `useSchemaForm` assigned to the field. */
function getFieldErrorText({cause, message}) {
  return cause ? getErrorText(cause) : getValidationText(message);
}

/** A TextField bound to react-hook-form. Error messages are validation codes. */
export function FormField({control, name, ...fieldProps}) {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && getFieldErrorText(fieldState.error)}
      {...fieldProps}
    />
  );
}
