import { api } from '../services/api/generated';
import {
  createErrorResponse,
  createTestPhone,
} from '../test-utils/createTestPhone';
import { buildRecipe } from '../test-utils/recipes';
import {
  addPurchasesToList,
  setRecipeSaved,
  suggestRecipes,
} from './recipeActions';
import {
  selectIsRecipeSaved,
  selectRecipeLists,
  selectRecipesQueryArgument,
} from './recipeSelectors';
import { selectCurrentListId } from './shopping';
import { updateItems } from './sync/edits';
import { selectItems } from './sync/selectors';

const OMELETTE = buildRecipe({
  healthNotes: [
    { nutrient: 'salt', grams: 0.6, targetGrams: 1.5, meetsTarget: true },
  ],
});
const COLLECTION = {
  recipes: [OMELETTE],
  suggestedIds: [OMELETTE.id],
  savedIds: [],
  tonightId: null,
};

const createEggPurchase = (quantity: number) => ({
  foodId: 'egg',
  name: 'Eggs',
  quantity,
  unit: 'piece' as const,
});

const getListItems = store => [
  ...selectItems<'list'>(
    store.getState(),
    selectCurrentListId(store.getState()),
  ).values(),
];

/** Each request for the run gets the next of `runStates`. */
async function signInWithRecipes(runStates = ['ready']) {
  const phone = createTestPhone();
  const runtime = await phone.signIn();
  phone.server.intercept = ({ url }) =>
    url.includes('/recipe-runs')
      ? Response.json({ id: 'run', state: runStates.shift() })
      : Response.json(COLLECTION);
  return { phone, runtime, store: runtime.store };
}

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
});

describe('suggestRecipes', () => {
  test('polls a processing run until its suggestions are stored', async () => {
    const { store } = await signInWithRecipes([
      'processing',
      'processing',
      'ready',
    ]);

    const result = store.dispatch(suggestRecipes());
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await result).toBe('ready');
    expect(selectRecipeLists(store.getState())?.suggested).toHaveLength(1);
  });

  test('keeps polling through a network failure', async () => {
    const { phone, store } = await signInWithRecipes(['processing', 'ready']);
    const result = store.dispatch(suggestRecipes());
    await jest.advanceTimersByTimeAsync(100);

    phone.server.intercept = jest
      .fn(phone.server.intercept)
      .mockRejectedValueOnce(new TypeError('Network request failed'));
    void jest.advanceTimersByTimeAsync(5_000);

    expect(await result).toBe('ready');
  });

  test('stores the recipes on the phone without their health notes', async () => {
    const { phone, runtime, store } = await signInWithRecipes();

    await store.dispatch(suggestRecipes());
    await runtime.flush();

    const storedText = [...phone.storedValues.values()].join();
    expect(storedText).toContain('Omelette');
    expect(storedText).not.toContain('targetGrams');
  });
});

test('setRecipeSaved reverts a save that fails', async () => {
  const { phone, store } = await signInWithRecipes();
  await store.dispatch(suggestRecipes());
  phone.server.intercept = () => createErrorResponse(500, 'server_error');

  const result = store.dispatch(setRecipeSaved(OMELETTE.id, true));

  expect(selectIsRecipeSaved(store.getState(), OMELETTE.id)).toBe(true);
  await expect(result).rejects.toMatchObject({ code: 'server_error' });
  expect(selectIsRecipeSaved(store.getState(), OMELETTE.id)).toBe(false);
});

test('deleting a checkup requests the recipes again', async () => {
  const { store } = await signInWithRecipes();
  const earlierArgument = selectRecipesQueryArgument(store.getState());

  await store.dispatch(
    api.endpoints.deleteCheckup.initiate({ checkupId: 'checkup' }),
  );

  expect(selectRecipesQueryArgument(store.getState())).not.toEqual(
    earlierArgument,
  );
});

describe('addPurchasesToList', () => {
  test('adds one row per recipe and food however often it is called', async () => {
    const { store } = await signInWithRecipes();
    const addToOmelette = addPurchasesToList(OMELETTE, [createEggPurchase(2)]);
    const addToQuiche = addPurchasesToList(buildRecipe({ id: 'quiche' }), [
      createEggPurchase(3),
    ]);

    [addToOmelette, addToOmelette, addToQuiche, addToQuiche].forEach(action =>
      store.dispatch(action),
    );

    expect(getListItems(store).map(item => item.quantity)).toEqual([2, 3]);
  });

  test('adds a food again once its row is checked', async () => {
    const { store } = await signInWithRecipes();
    const [id] = store.dispatch(
      addPurchasesToList(OMELETTE, [createEggPurchase(2)]),
    );
    store.dispatch(
      updateItems('list', selectCurrentListId(store.getState()), [
        { id, changes: { checked: true } },
      ]),
    );

    store.dispatch(addPurchasesToList(OMELETTE, [createEggPurchase(2)]));

    expect(getListItems(store).map(item => item.checked)).toEqual([
      true,
      false,
    ]);
  });
});
