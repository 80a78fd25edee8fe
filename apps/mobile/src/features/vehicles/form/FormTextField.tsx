import type { ReactNode } from "react";
import { Controller } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components";

import type { TextFieldName, VehicleFormApi } from "./formSchema";

interface FormTextFieldProps extends Omit<TextFieldProps, "testID"> {
  form: VehicleFormApi;
  name: TextFieldName;
}

export function FormTextField({
  form,
  name,
  onChangeText,
  ...props
}: FormTextFieldProps): ReactNode {
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          testID={`vehicle-${name}`}
          value={field.value}
          error={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
        />
      )}
    />
  );
}
