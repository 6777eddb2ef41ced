import { useState } from 'react';

import { useFormat } from '../hooks/useFormat';
import { showErrorToast } from '../services/toast';
import { ConfirmSheet } from './ConfirmSheet';
import type { SheetControlProps } from './Sheet';

interface ConfirmRequestSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): Promise<unknown>;
}

/** A `ConfirmSheet` that stays open while its request runs, and shows a failure as a toast. */
export function ConfirmRequestSheet({
  onConfirm,
  ...props
}: ConfirmRequestSheetProps) {
  const { formatError } = useFormat();
  const [isLoading, setIsLoading] = useState(false);

  async function sendRequest(): Promise<void> {
    setIsLoading(true);
    await onConfirm().catch(error => showErrorToast(formatError(error)));
    setIsLoading(false);
    props.onClose();
  }

  return (
    <ConfirmSheet {...props} isLoading={isLoading} onConfirm={sendRequest} />
  );
}
