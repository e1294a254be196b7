import type { ReactNode } from "react";

import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

type Props<Values extends FieldValues, Parsed> = Omit<
  TextFieldProps,
  "value"
> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
};

/** A text field tied to a form's value and error. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Props<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
