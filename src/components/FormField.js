import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** A TextField bound to the react-hook-form field `name`. */
export function FormField({ control, name, rules, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...props}
    />
  );
}
