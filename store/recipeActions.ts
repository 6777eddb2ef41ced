import { isRetryableError } from '../services/api/errors';
import {
  api,
  type ProposedPurchase,
  type Recipe,
  type RecipeRunState,
} from '../services/api/generated';
import { selectToday } from './device';
import { recipesInvalidated, savedStateChanged } from './recipes';
import {
  selectListedFoodIds,
  selectRecipesQueryArgument,
} from './recipeSelectors';
import { UNCACHED, UNTRACKED } from './requestOptions';
import { selectCurrentListId } from './shopping';
import { addItems } from './sync/edits';
import type { AppThunk } from './types';

const POLL_INTERVAL_MS = 1_500;

/** Resolves once the run has ended and the store holds its suggestions. */
export const suggestRecipes =
  (): AppThunk<Promise<RecipeRunState>> => async (dispatch, getState) => {
    const { startRecipeRun, getRecipeRun, listRecipes } = api.endpoints;
    const recipeRunInput = { today: selectToday(getState()) };
    let run = await dispatch(
      startRecipeRun.initiate({ recipeRunInput }, UNTRACKED),
    ).unwrap();
    while (run.state === 'processing') {
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
      try {
        run = await dispatch(
          getRecipeRun.initiate({ runId: run.id }, UNCACHED),
        ).unwrap();
      } catch (error) {
        // The run continues on the server and uses the allowance, so its result must arrive.
        const isSignedIn = getState().session.status === 'signedIn';
        if (!isSignedIn || !isRetryableError(error)) {
          throw error;
        }
      }
    }
    if (run.state === 'ready') {
      dispatch(recipesInvalidated());
      await dispatch(
        listRecipes.initiate(selectRecipesQueryArgument(getState()), UNCACHED),
      ).unwrap();
    }
    return run.state;
  };

/** Shows the change at once, and reverts it if the request fails. */
export const setRecipeSaved =
  (recipeId: string, isSaved: boolean): AppThunk<Promise<void>> =>
  async dispatch => {
    dispatch(savedStateChanged({ recipeId, isSaved }));
    try {
      const request = api.endpoints.setRecipeSaved.initiate(
        { recipeId, savedStateInput: { isSaved } },
        UNTRACKED,
      );
      await dispatch(request).unwrap();
    } catch (error) {
      dispatch(savedStateChanged({ recipeId, isSaved: !isSaved }));
      throw error;
    } finally {
      dispatch(recipesInvalidated());
    }
  };

/** Adds one row per purchase that is not listed yet, and returns the new IDs. */
export const addPurchasesToList =
  (recipe: Recipe, purchases: ProposedPurchase[]): AppThunk<string[]> =>
  (dispatch, getState) => {
    const listedFoodIds = selectListedFoodIds(getState(), recipe.id);
    const rows = purchases
      .filter(purchase => !listedFoodIds.has(purchase.foodId))
      .map(purchase => ({
        ...purchase,
        checked: false,
        fromRecipeId: recipe.id,
        fromRecipeTitle: recipe.title,
      }));
    return dispatch(addItems('list', selectCurrentListId(getState()), rows));
  };
