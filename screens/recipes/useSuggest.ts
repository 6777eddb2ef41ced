import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getErrorCode } from '../../services/api/errors';
import type { RecipeRunState } from '../../services/api/generated';
import { showErrorToast } from '../../services/toast';
import { selectEntitlements } from '../../store/account';
import { selectActiveItems } from '../../store/pantry';
import { suggestRecipes } from '../../store/recipeActions';

/** `runState` is that of the latest run, or null once items have been added or removed since. */
export function useSuggest() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { sync } = useRuntime();
  const { formatError } = useFormat();
  const runOnline = useOnlineAction();
  const { recipesLeft } = useAppSelector(selectEntitlements);
  const itemCount = useAppSelector(state => selectActiveItems(state).length);
  const [isSuggesting, setIsSuggesting] = useState(false);
  const [result, setResult] = useState<{
    state: RecipeRunState;
    itemCount: number;
  } | null>(null);

  const openPaywall = () =>
    navigation.navigate('Paywall', { reason: 'recipes' });

  async function startRun(): Promise<void> {
    setIsSuggesting(true);
    setResult(null);
    try {
      await sync.drainQueue();
      setResult({ state: await dispatch(suggestRecipes()), itemCount });
    } catch (error) {
      if (getErrorCode(error) === 'allowance_exhausted') {
        openPaywall();
      } else {
        showErrorToast(formatError(error));
      }
    }
    setIsSuggesting(false);
  }

  return {
    isSuggesting,
    runState: result?.itemCount === itemCount ? result.state : null,
    suggest: () => runOnline(recipesLeft === 0 ? openPaywall : startRun),
  };
}
