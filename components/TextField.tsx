import {
  useController,
  type FieldValues,
  type Path,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type validationMessages from '../locales/en/validation.json';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

type ValidationKey = keyof typeof validationMessages;

export type TextFieldProps<Values extends FieldValues, Output> = Omit<
  FieldProps,
  'error'
> &
  Omit<InputProps, 'value' | 'ref'> &
  Pick<UseControllerProps<Values, Path<Values>, Output>, 'control' | 'name'>;

/**
 * A labelled input bound to a react-hook-form field. A schema's error message is a key of
 * `validation.json`; an error of type `server` holds translated text.
 */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  onChangeText,
  ...props
}: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;
  const errorText =
    error &&
    (error.type === 'server'
      ? error.message
      : t(`validation.${error.message as ValidationKey}`));

  return (
    <Field label={label} hint={hint} error={errorText} className={className}>
      <Input
        ref={field.ref}
        label={label}
        value={field.value}
        hasError={Boolean(error)}
        onChangeText={text => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        {...props}
      />
    </Field>
  );
}
