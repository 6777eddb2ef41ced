import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { LabelledGroup } from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { useGetSubscriptionQuery } from '../../services/api/generated';
import { showErrorToast, showToast } from '../../services/toast';
import { selectEntitlements, selectProfile } from '../../store/account';
import { toCalendarDate } from '../../utils/dates';
import { usePurchases } from './usePurchases';

function usePlanSummary(): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { tier } = useAppSelector(selectProfile);
  const { scanLimit, recipeLimit } = useAppSelector(selectEntitlements);
  const { data: subscription, refetch } = useGetSubscriptionQuery();

  useEffect(() => {
    void refetch();
  }, [tier, refetch]);

  if (tier === 'free') {
    return t('paywall.plan.allowance', { scanLimit, recipeLimit });
  }
  if (subscription?.tier !== tier) {
    return undefined;
  }
  return subscription.ownTier === tier && subscription.expiresAt
    ? t('paywall.plan.activeUntil', {
        date: formatDate(toCalendarDate(new Date(subscription.expiresAt))),
      })
    : t('paywall.plan.throughFamily');
}

export function PlanSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tier } = useAppSelector(selectProfile);
  const summary = usePlanSummary();
  const { pendingAction, restore } = usePurchases();

  async function restoreWithToast(): Promise<void> {
    const { tone, message } = await restore();
    (tone === 'success' ? showToast : showErrorToast)(message);
  }

  const openPaywall = () =>
    navigation.navigate('Paywall', {
      reason: tier === 'premium' ? 'family' : 'upgrade',
    });

  return (
    <LabelledGroup label={t('paywall.plan.title')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Sparkles} tone="primary" />}
          title={t(`paywall.plan.${tier}`)}
          subtitle={summary}
          onPress={tier === 'family' ? undefined : openPaywall}
        />
        <ListRow
          leading={<IconTile icon={RotateCcw} tone="neutral" />}
          title={t(pendingAction ? 'paywall.restoring' : 'paywall.restore')}
          onPress={pendingAction ? undefined : restoreWithToast}
        />
      </RowGroup>
    </LabelledGroup>
  );
}
