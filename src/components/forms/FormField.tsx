import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/design-system';

export type FormFieldProps<Input extends FieldValues, Output> = Omit<TextFieldProps, 'value'> & {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
};

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      // Keeps the keyboard open while focus moves to the next field.
      submitBehavior={props.returnKeyType === 'next' ? 'submit' : undefined}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      {...props}
    />
  );
}
