import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../hooks/useFormat';
import { getErrorCode } from '../services/api/errors';
import { Button } from './Button';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  error: unknown;
  onRetry(): void;
  children?: ReactNode;
}

/** The state of a screen whose request failed, including "Needs connection". */
export function ErrorView({ error, onRetry, children }: ErrorViewProps) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const isOffline = getErrorCode(error) === 'offline';
  return (
    <EmptyView
      picture={isOffline ? 'cloud' : 'warning'}
      tone={isOffline ? 'info' : 'warning'}
      title={isOffline ? t('errors.offline') : t('common.loadFailed')}
      message={isOffline ? t('common.offlineHint') : formatError(error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyView>
  );
}
