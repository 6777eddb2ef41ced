import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../hooks/useStore';
import { isApiError } from '../../services/api/errors';
import { api } from '../../services/api/generated';
import { showErrorToast } from '../../services/toast';
import { UNCACHED } from '../../store/requestOptions';
import { useColors } from '../../theme/colors';
import { getToday } from '../../utils/dates';

export function ExportDataRow() {
  const { t } = useTranslation();
  const { sync, services } = useRuntime();
  const { formatError } = useFormat();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const runOnline = useOnlineAction();
  const [isExporting, setIsExporting] = useState(false);

  async function exportData(): Promise<void> {
    setIsExporting(true);
    try {
      await sync.drainQueue();
      // A subscribed query would download the export again on every reconnect.
      const accountExport = await dispatch(
        api.endpoints.exportAccount.initiate(undefined, UNCACHED),
      ).unwrap();
      await services.sharing.shareJsonFile(
        `ripely-${getToday()}.json`,
        JSON.stringify(accountExport, null, 2),
      );
    } catch (error) {
      showErrorToast(
        isApiError(error) ? formatError(error) : t('account.export.failed'),
      );
    }
    setIsExporting(false);
  }

  return (
    <ListRow
      leading={<IconTile icon={Download} tone="success" />}
      title={t(isExporting ? 'account.export.running' : 'account.export.title')}
      trailing={
        isExporting ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : undefined
      }
      onPress={isExporting ? undefined : () => runOnline(exportData)}
    />
  );
}
