import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import TextField, { type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Parsed> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export default function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Props<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={event => {
        field.onBlur();
        props.onBlur?.(event);
      }}
      error={fieldState.error?.message}
    />
  );
}
