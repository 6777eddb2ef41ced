import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';

import { getErrorCode, type ApiErrorCode } from '../services/api/errors';
import { useFormat } from './useFormat';

/**
 * Returns a function that shows a failed request beside the field that `fieldsByCode` names for
 * its code, or else as the form's `root` error.
 */
export function useShowFormError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fieldsByCode: Partial<Record<ApiErrorCode, Path<Values>>> = {},
) {
  const { formatError } = useFormat();
  return (error: unknown) =>
    setError(fieldsByCode[getErrorCode(error)] ?? 'root', {
      type: 'server',
      message: formatError(error),
    });
}
