import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import type { ContainerSummary } from '../../services/api/generated';
import { selectIsListOwner } from '../../store/shopping';

/** A default list has no name of its own, so it is named after its owner. */
export function useListName(list: ContainerSummary): string {
  const { t } = useTranslation();
  const isOwner = useAppSelector(state => selectIsListOwner(state, list));
  // Members are ordered by the time at which they joined, so the first is a family's owner.
  const owner =
    list.members.find(({ uid }) => uid === list.ownerId) ?? list.members[0];
  return (
    list.name ??
    t(
      `shopping.${isOwner ? 'ownListName' : 'guestListName'}.${list.ownerType}`,
      {
        name: owner?.displayName,
      },
    )
  );
}
