import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import type { HealthNote } from '../../services/api/generated';

export function HealthNotice({ notes }: { notes: HealthNote[] }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  if (notes.length === 0) {
    return null;
  }
  const lines = notes.map(note =>
    t(
      note.meetsTarget
        ? 'recipes.health.withinTarget'
        : 'recipes.health.aboveTarget',
      {
        nutrient: t(`recipes.nutrient.${note.nutrient}`),
        amount: formatQuantity(note.grams, 'g'),
        target: formatQuantity(note.targetGrams, 'g'),
      },
    ),
  );
  return (
    <Notice
      icon={HeartPulse}
      tone="info"
      message={[...lines, t('health.disclaimer')].join('\n')}
    />
  );
}
