import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import type { Checkup } from '../../services/api/generated';
import { showErrorToast, showToast } from '../../services/toast';
import { selectEntitlements } from '../../store/account';
import { Figure } from './Figure';
import { HealthHeader } from './HealthHeader';
import { MEASURES } from './measures';
import { findValue } from './trends';
import { useCheckupActions, useLoadedCheckups } from './useCheckups';
import { useLabFormat } from './useLabFormat';

export function CheckupScreen({ navigation, route }: ScreenProps<'Checkup'>) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { formatValue, formatVisitDate, getUnit } = useLabFormat();
  const { hasPremium } = useAppSelector(selectEntitlements);
  const { deleteCheckup } = useCheckupActions();
  const checkups = useLoadedCheckups();
  const [isConfirming, setIsConfirming] = useState(false);
  // Keeps the values on screen while they are deleted and the screen slides away.
  const [deletedCheckup, setDeletedCheckup] = useState<Checkup>();
  const checkup =
    deletedCheckup ?? checkups.find(({ id }) => id === route.params.checkupId);

  if (!checkup) {
    return (
      <ScrollScreen header={<HealthHeader />}>
        <EmptyView
          picture="stethoscope"
          tone="info"
          title={t('health.detail.goneTitle')}
          message={t('health.detail.goneMessage')}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyView>
      </ScrollScreen>
    );
  }

  async function confirmDeletion(): Promise<void> {
    setDeletedCheckup(checkup);
    try {
      await deleteCheckup(route.params.checkupId);
      showToast(t('health.detail.deleted'));
      if (navigation.isFocused()) {
        navigation.popTo('Health');
      }
    } catch (error) {
      setDeletedCheckup(undefined);
      showErrorToast(formatError(error));
    }
    setIsConfirming(false);
  }

  const earlierCheckups = checkups.filter(({ date }) => date < checkup.date);

  return (
    <ScrollScreen
      header={
        <HealthHeader
          title={formatVisitDate(checkup.date)}
          action={
            <IconButton
              icon={Trash}
              label={t('common.delete')}
              onPress={() => setIsConfirming(true)}
            />
          }
        />
      }
      footer={
        hasPremium && (
          <Button
            variant="secondary"
            icon={Pencil}
            label={t('health.detail.edit')}
            onPress={() =>
              navigation.navigate('CheckupForm', { checkupId: checkup.id })
            }
          />
        )
      }
    >
      <RowGroup>
        {MEASURES.filter(measure => checkup.values[measure] !== null).map(
          measure => {
            const previousValue = findValue(earlierCheckups, measure);
            return (
              <ListRow
                key={measure}
                title={t(`health.measure.${measure}`)}
                subtitle={
                  previousValue === null
                    ? undefined
                    : t('health.detail.previous', {
                        value: formatValue(measure, previousValue),
                      })
                }
                detail={
                  <Figure
                    value={formatValue(measure, checkup.values[measure])}
                    unit={getUnit(measure)}
                  />
                }
              />
            );
          },
        )}
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('health.detail.deleteTitle')}
        message={t('health.detail.deleteMessage')}
        confirmLabel={t('common.delete')}
        isLoading={deletedCheckup !== undefined}
        onConfirm={confirmDeletion}
      />
    </ScrollScreen>
  );
}
