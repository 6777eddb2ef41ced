import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { useShowFormError } from '../../hooks/useShowFormError';
import type { ApiErrorCode } from '../../services/api/errors';
import type { AuthResponse } from '../../services/api/generated';
import { useStartSession } from './useStartSession';

/** Returns the submit handler of a form whose request signs this phone in. */
export function useSignInSubmit<Values extends FieldValues, Output>(
  { handleSubmit, setError }: UseFormReturn<Values, unknown, Output>,
  sendRequest: (values: Output) => Promise<AuthResponse>,
  fieldsByCode?: Partial<Record<ApiErrorCode, Path<Values>>>,
): () => Promise<unknown> {
  const startSession = useStartSession();
  const showError = useShowFormError(setError, fieldsByCode);
  return () =>
    handleSubmit(values =>
      sendRequest(values).then(startSession).catch(showError),
    )();
}
