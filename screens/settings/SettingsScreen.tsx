import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { ScrollScreen } from '../../components/Screen';
import { LabelledGroup } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { useServices } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/types';
import { selectContainer, selectPantryId } from '../../store/account';
import { ExportDataRow } from '../account/ExportDataRow';
import { PlanSettings } from '../paywall/PlanSettings';
import { FoodsToAvoidRow } from '../recipes/FoodsToAvoidRow';
import { FoodSavedRow } from '../savings/FoodSavedRow';
import { AboutSettings } from './AboutSettings';
import { AccountSettings } from './AccountSettings';
import { LanguageRow } from './LanguageRow';
import { ProfileCard } from './ProfileCard';
import { ReminderSettings } from './ReminderSettings';
import { VerifyEmailRow } from './VerifyEmailRow';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { system } = useServices();
  const pantry = useAppSelector(state =>
    selectContainer(state, selectPantryId(state)),
  );
  const familySize =
    pantry?.ownerType === 'family'
      ? t('settings.people', { count: pantry.members.length })
      : undefined;

  return (
    <ScrollScreen header={<PageHeader title={t('settings.title')} />}>
      <ProfileCard />
      <VerifyEmailRow />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Users} tone="info" />}
          title={t('settings.family')}
          value={familySize}
          onPress={() => navigation.navigate('Family')}
        />
        <ListRow
          leading={<IconTile icon={HeartPulse} tone="danger" />}
          title={t('settings.health')}
          onPress={() => navigation.navigate('Health')}
        />
        <FoodSavedRow />
      </RowGroup>
      <ReminderSettings />
      <LabelledGroup label={t('settings.preferences')}>
        <RowGroup>
          <LanguageRow />
          <FoodsToAvoidRow />
          <ExportDataRow />
        </RowGroup>
      </LabelledGroup>
      <PlanSettings />
      <AboutSettings />
      <AccountSettings />
      <Typography
        variant="caption"
        color="foreground-muted"
        className="text-center"
      >{`${t('common.appName')} ${system.appVersion}`}</Typography>
    </ScrollScreen>
  );
}
