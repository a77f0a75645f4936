import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** A TextField bound to the field `name` of a react-hook-form. */
export const FormTextField = ({ control, name, ...props }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
};
