import { useState } from 'react';

import { PushDeniedNotice } from '../../components/PushDeniedNotice';
import { ScrollScreen } from '../../components/Screen';
import { SyncNotices } from '../../components/SyncNotices';
import { useRefresh } from '../../hooks/useRefresh';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsReadOnly, selectPantryId } from '../../store/account';
import { selectActiveItems } from '../../store/pantry';
import { selectIsContainerLoading } from '../../store/sync/selectors';
import { AddGroceriesSheet } from '../capture/AddGroceriesSheet';
import { PendingScans } from '../capture/PendingScans';
import { CookTonight } from '../recipes/CookTonight';
import { EmptyPantryCard } from './EmptyPantryCard';
import { HomeHeader } from './HomeHeader';
import { HomeSkeleton } from './HomeSkeleton';
import { LocationCounts } from './LocationCounts';
import { StapleChips } from './StapleChips';
import { usePushPermissionRequest } from './usePushPermissionRequest';
import { UseSoonCards } from './UseSoonCards';

export function HomeScreen() {
  const refresh = useRefresh();
  const [isAdding, setIsAdding] = useState(false);
  const pantryId = useAppSelector(selectPantryId);
  const isLoading = useAppSelector(state =>
    selectIsContainerLoading(state, pantryId),
  );
  const isReadOnly = useAppSelector(state => selectIsReadOnly(state, pantryId));
  const hasItems = useAppSelector(state => selectActiveItems(state).length > 0);
  const onAdd = isReadOnly ? undefined : () => setIsAdding(true);
  usePushPermissionRequest();

  return (
    <ScrollScreen refresh={refresh}>
      <HomeHeader isNewUser={!hasItems && !isLoading} onAdd={onAdd} />
      <SyncNotices containerId={pantryId} />
      <PushDeniedNotice />
      <PendingScans />
      {isLoading && <HomeSkeleton />}
      {!isLoading && !hasItems && <EmptyPantryCard onAdd={onAdd} />}
      {hasItems && (
        <>
          <UseSoonCards />
          <CookTonight />
          <LocationCounts />
        </>
      )}
      {!isLoading && !isReadOnly && <StapleChips />}
      <AddGroceriesSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </ScrollScreen>
  );
}
