import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';

import { Badge } from '../../components/Badge';
import { SharedBadge } from '../../components/SharedBadge';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import type { ContainerSummary } from '../../services/api/generated';
import { SPRING } from '../../theme/effects';
import type { ItemGroup } from './shoppingRows';

function ProgressBar({ fraction }: { fraction: number }) {
  const fillStyle = useAnimatedStyle(
    () => ({ transform: [{ scaleX: withSpring(fraction, SPRING) }] }),
    [fraction],
  );
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-border">
      <Animated.View style={[{ transformOrigin: 'left' }, fillStyle]}>
        <View className="h-1.5 bg-success" />
      </Animated.View>
    </View>
  );
}

/** Who the list is shared with, and how much of it is in the basket. */
export function ListProgress({
  list,
  groups,
}: {
  list: ContainerSummary;
  groups: ItemGroup[];
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const checkedCount = groups.filter(([item]) => item.checked).length;
  const hasGuests = list.ownerType === 'user' && list.members.length > 1;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <SharedBadge containerId={list.id} />
        {hasGuests && (
          <Badge
            tone="info"
            icon={Users}
            label={t('settings.people', { count: list.members.length })}
          />
        )}
        {groups.length > 0 && (
          <Typography variant="caption" color="foreground-muted">
            {t('shopping.progress', {
              checked: formatNumber(checkedCount),
              total: formatNumber(groups.length),
            })}
          </Typography>
        )}
      </View>
      {groups.length > 0 && (
        <ProgressBar fraction={checkedCount / groups.length} />
      )}
    </>
  );
}
