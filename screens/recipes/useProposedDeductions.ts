import { useCallback, useEffect } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { useLazyListRecipeDeductionsQuery } from '../../services/api/generated';
import { selectToday } from '../../store/device';

export function useProposedDeductions(recipeId: string, servings: number) {
  const { sync } = useRuntime();
  const today = useAppSelector(selectToday);
  const [fetchDeductions, { currentData, error, isSuccess, isFetching }] =
    useLazyListRecipeDeductionsQuery();

  const loadProposals = useCallback(async () => {
    // Unsent edits would make the proposals wrong. If the server is unreachable, the query reports it.
    await Promise.allSettled([sync.drainQueue()]);
    await fetchDeductions({ recipeId, servings, today });
  }, [sync, fetchDeductions, recipeId, servings, today]);

  useEffect(() => {
    void loadProposals();
  }, [loadProposals]);

  // The cache may hold the proposals of an earlier visit, made for a different pantry.
  return {
    proposals: isSuccess && !isFetching ? currentData : undefined,
    error,
    loadProposals,
  };
}
