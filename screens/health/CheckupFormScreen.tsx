import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectToday } from '../../store/device';
import { mapMeasures } from './checkupFields';
import { CheckupForm } from './CheckupForm';
import { useLoadedCheckups } from './useCheckups';

/** Edits a checkup, or enters one by hand. */
export function CheckupFormScreen({ route }: ScreenProps<'CheckupForm'>) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const checkup = useLoadedCheckups().find(
    ({ id }) => id === route.params?.checkupId,
  );

  return (
    <CheckupForm
      title={t(checkup ? 'health.form.editTitle' : 'health.form.newTitle')}
      draft={checkup ?? { date: today, values: mapMeasures(() => null) }}
      checkupId={checkup?.id}
    />
  );
}
