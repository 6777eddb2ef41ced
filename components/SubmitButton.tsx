import type { FieldValues, FormState } from 'react-hook-form';

import { Button } from './Button';
import { FieldError } from './Field';

interface SubmitButtonProps<Values extends FieldValues> {
  label: string;
  formState: FormState<Values>;
  onPress(): void;
}

/** A form's main button, below the error that belongs to none of its fields. */
export function SubmitButton<Values extends FieldValues>({
  formState: { errors, isSubmitting },
  ...props
}: SubmitButtonProps<Values>) {
  const message = errors.root?.message;
  return (
    <>
      {message ? <FieldError message={message} /> : null}
      <Button isLoading={isSubmitting} {...props} />
    </>
  );
}
