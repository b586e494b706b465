import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Turns the schema's message, such as an error code, into the user's text. */
  translateError?: (message: string) => string;
}

/** A `TextField` bound to react-hook-form. A validation error takes precedence over `error`. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  translateError = (message) => message,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message ? translateError(fieldState.error.message) : error}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onBlur={(event) => {
            field.onBlur();
            onBlur?.(event);
          }}
        />
      )}
    />
  );
}
