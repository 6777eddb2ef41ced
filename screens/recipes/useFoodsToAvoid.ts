import { useRef, useState } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppSelector } from '../../hooks/useStore';
import {
  useGetFoodsToAvoidQuery,
  useSetFoodsToAvoidMutation,
  type FoodsToAvoid,
} from '../../services/api/generated';
import { showErrorToast } from '../../services/toast';

/** Shows each change at once and sends changes in order. A failed change is reverted. */
export function useFoodsToAvoid() {
  const { formatError } = useFormat();
  const runOnline = useOnlineAction();
  const { error, refetch } = useGetFoodsToAvoidQuery();
  const [saveFoods] = useSetFoodsToAvoidMutation();
  const storedFoods = useAppSelector(state => state.recipes.foodsToAvoid);
  const [unsentFoods, setUnsentFoods] = useState<FoodsToAvoid | null>(null);
  const lastRequestRef = useRef(Promise.resolve());

  async function sendFoods(foods: FoodsToAvoid): Promise<void> {
    const result = await saveFoods({ foodsToAvoidInput: foods });
    if (result.error) {
      showErrorToast(formatError(result.error));
    }
    setUnsentFoods(latest => (latest === foods ? null : latest));
  }

  function changeFoods(foods: FoodsToAvoid): void {
    runOnline(() => {
      setUnsentFoods(foods);
      lastRequestRef.current = lastRequestRef.current.then(() =>
        sendFoods(foods),
      );
    });
  }

  return { foods: unsentFoods ?? storedFoods, error, refetch, changeFoods };
}
