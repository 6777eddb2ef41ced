import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useRefresh } from '../../hooks/useRefresh';
import { useAppSelector } from '../../hooks/useStore';
import { selectProfile } from '../../store/account';
import { FamilyOverview } from './FamilyOverview';
import { FamilySetup } from './FamilySetup';

export function FamilyScreen() {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const { familyId } = useAppSelector(selectProfile);
  return (
    <ScrollScreen
      header={<TopBar title={t('family.title')} />}
      refresh={refresh}
    >
      {familyId === null ? (
        <FamilySetup />
      ) : (
        <FamilyOverview key={familyId} familyId={familyId} />
      )}
    </ScrollScreen>
  );
}
