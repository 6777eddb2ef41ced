import { useEffect } from 'react';

import { selectContainer } from '../store/account';
import { useAppSelector } from './useStore';

/** Calls `refetch` on mount and whenever the container's members or read-only state change. */
export function useMembershipEffect(
  containerId: string,
  refetch: () => unknown,
): void {
  const membershipKey = useAppSelector(state => {
    const container = selectContainer(state, containerId);
    return JSON.stringify([container?.members, container?.readOnlyUntil]);
  });
  useEffect(() => {
    refetch();
  }, [membershipKey, refetch]);
}
