import { useExpiryLabel, type Expiry } from '../hooks/useExpiryLabel';
import { Badge } from './Badge';
import { Typography } from './Typography';

interface ExpiryBadgeProps {
  expiry: Expiry;
  /** Renders nothing for a date after the reminder window. */
  isUrgentOnly?: boolean;
}

export function ExpiryBadge({ expiry, isUrgentOnly }: ExpiryBadgeProps) {
  const label = useExpiryLabel(expiry);
  if (!label || (isUrgentOnly && label.urgency === 'later')) {
    return null;
  }
  return label.urgency === 'later' ? (
    <Typography
      variant="caption"
      color="foreground-muted"
      className="text-right"
    >
      {label.text}
    </Typography>
  ) : (
    <Badge
      label={label.text}
      tone={label.urgency === 'expired' ? 'danger' : 'warning'}
    />
  );
}
