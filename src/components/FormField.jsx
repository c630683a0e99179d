import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/**
 * A TextField bound to react-hook-form; focus it with the form's `setFocus(name)`. Other props go to TextField.
 * @param {{control: import('react-hook-form').Control, name: string}} props
 */
export function FormField({ control, name, ...textFieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
