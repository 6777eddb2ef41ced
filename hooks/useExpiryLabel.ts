import { useTranslation } from 'react-i18next';

import { selectToday } from '../store/device';
import { selectUseSoonCutoff } from '../store/pantry';
import { countDaysBetween } from '../utils/dates';
import type { PantryDraft } from '../utils/pantryDraft';
import { useFormat } from './useFormat';
import { useAppSelector } from './useStore';

/** Beyond this many days an estimate is shown as a date. */
const MAX_RELATIVE_DAYS = 14;

export type Expiry = Pick<PantryDraft, 'expiryDate' | 'isExpiryEstimated'>;

export interface ExpiryLabel {
  text: string;
  urgency: 'expired' | 'soon' | 'later';
}

export function useExpiryLabel({
  expiryDate,
  isExpiryEstimated,
}: Expiry): ExpiryLabel | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useAppSelector(selectToday);
  const cutoff = useAppSelector(selectUseSoonCutoff);
  if (expiryDate === null) {
    return null;
  }

  const count = countDaysBetween(today, expiryDate);
  const context = isExpiryEstimated ? 'estimated' : 'exact';
  if (count < 0) {
    return { text: t(`pantry.expiry.${context}.expired`), urgency: 'expired' };
  }
  if (count <= 1) {
    return {
      text: t(`pantry.expiry.${context}.${count === 0 ? 'today' : 'tomorrow'}`),
      urgency: 'soon',
    };
  }
  const urgency = expiryDate <= cutoff ? 'soon' : 'later';
  if (urgency === 'soon' || (isExpiryEstimated && count <= MAX_RELATIVE_DAYS)) {
    return {
      text: t(`pantry.expiry.${context}.inDays`, { days: count }),
      urgency,
    };
  }
  return {
    text: t(`pantry.expiry.${context}.onDate`, {
      date: formatDate(expiryDate),
    }),
    urgency,
  };
}
