import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PushDeniedNotice } from '../../components/PushDeniedNotice';
import { LabelledGroup } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Toggle } from '../../components/Toggle';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { profileChanged, selectProfile } from '../../store/account';
import { requestPushPermission } from '../../store/reminders';

const REMINDER_DAYS = [1, 3, 7] as const;

export function ReminderSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notificationsOn, reminderDays } = useAppSelector(selectProfile);

  function setNotificationsOn(value: boolean): void {
    dispatch(profileChanged({ notificationsOn: value }));
    void dispatch(requestPushPermission());
  }

  return (
    <LabelledGroup label={t('settings.reminders')}>
      <Card className="px-4 pb-4">
        <ListRow
          leading={<IconTile icon={Bell} tone="warning" />}
          title={t('settings.beforeExpiry')}
          subtitle={t('settings.reminderTime')}
          trailing={
            <Toggle
              label={t('settings.reminders')}
              value={notificationsOn}
              onChange={setNotificationsOn}
            />
          }
        />
        <SegmentedControl
          label={t('settings.beforeExpiry')}
          options={REMINDER_DAYS.map(value => ({
            value,
            label: t('settings.leadDays', { count: value }),
          }))}
          value={reminderDays}
          onChange={value => dispatch(profileChanged({ reminderDays: value }))}
        />
      </Card>
      <PushDeniedNotice />
    </LabelledGroup>
  );
}
