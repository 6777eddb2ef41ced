import { randomUUID } from 'node:crypto';

import type {
  CatalogFood,
  Language,
  Location,
  PantryItemInput,
  Unit,
} from '../../services/api/generated';
import { addCalendarMonths, getToday } from '../../utils/dates';
import { getDateIn, type ApiClient, type TestUser } from '../support/api';
import { addFamilyMember, createFamily } from '../support/sharing';

type PantryRow = [
  foodId: string,
  quantity: number,
  unit: Unit,
  location: Location,
  daysUntilExpiry: number,
];

const PANTRY: PantryRow[] = [
  ['spinach', 1, 'bag', 'fridge', -1],
  ['milk', 2, 'bottle', 'fridge', 0],
  ['chicken_thigh', 500, 'g', 'fridge', 1],
  ['mushroom', 250, 'g', 'fridge', 3],
  ['tomato', 4, 'piece', 'fridge', 5],
  ['egg', 8, 'piece', 'fridge', 12],
  ['carrot', 5, 'piece', 'fridge', 16],
  ['salmon', 400, 'g', 'freezer', 45],
  ['potato', 6, 'piece', 'pantry', 20],
  ['onion', 4, 'piece', 'pantry', 24],
  ['rice', 2.5, 'kg', 'pantry', 240],
  ['mandarin', 7, 'piece', 'other', 6],
];

const LIST: [foodId: string, quantity: number, unit: Unit, checked: boolean][] =
  [
    ['basil', 1, 'bunch', false],
    ['lemon', 2, 'piece', false],
    ['feta_cheese', 200, 'g', false],
    ['butter', 1, 'pack', false],
    ['banana', 6, 'piece', true],
  ];

const CHECKUPS = [
  { date: '2024-11-05', values: { systolic: 128, diastolic: 82, ldl: 112 } },
  { date: '2025-11-03', values: { systolic: 142, diastolic: 90, ldl: 134 } },
  {
    date: '2026-11-12',
    values: {
      systolic: 138,
      diastolic: 88,
      fastingGlucose: 96,
      hba1c: 5.4,
      ldl: 128,
      hdl: 58,
      triglycerides: 110,
    },
  },
];

/** Arranges users whose food names are in `language`. */
export async function createHouseholds(api: ApiClient, language: Language) {
  const signUp = (displayName?: string) =>
    api.signUp({ language, displayName });
  const { foods } = await api.send<{ foods: CatalogFood[] }>(
    await signUp(),
    'GET',
    '/catalog',
  );

  function getFoodName(foodId: string): string {
    const food = foods.find(({ id }) => id === foodId);
    if (!food) {
      throw new Error(`foodId "${foodId}" is not in the catalog`);
    }
    return food.names[language];
  }

  const nameFood = (foodId: string) => ({ foodId, name: getFoodName(foodId) });

  const stockPantry = (user: TestUser) =>
    api.addPantryItems(
      user,
      PANTRY.map(([foodId, quantity, unit, location, dayCount], index) => ({
        ...nameFood(foodId),
        quantity,
        unit,
        location,
        expiryDate: getDateIn(dayCount),
        isExpiryEstimated: index % 2 === 1,
      })),
    );

  return {
    getFoodName,
    signUp,
    stockPantry,
    /** Returns the owner of a family of three with a pantry and a list. */
    async createStockedFamily(displayName?: string) {
      const owner = await signUp(displayName);
      const code = await createFamily(api, owner);
      const member = await addFamilyMember(api, code, 'Ken');
      await addFamilyMember(api, code, 'Aoi');
      await stockPantry(owner);
      for (const [index, row] of LIST.entries()) {
        const [foodId, quantity, unit, checked] = row;
        await api.addListItems(index % 2 === 0 ? owner : member, [
          { ...nameFood(foodId), quantity, unit, checked },
        ]);
      }
      return { owner, code };
    },
    addCatalogItems: (user: TestUser, itemCount: number) =>
      api.addPantryItems(
        user,
        foods.slice(0, itemCount).map(({ id, unit, location }, index) => ({
          ...nameFood(id),
          unit,
          location,
          expiryDate: getDateIn(index % 90),
        })),
      ),
    addHistory: (user: TestUser) =>
      api.addPantryItems(
        user,
        Array.from({ length: 40 }, (_, index): Partial<PantryItemInput> => ({
          ...nameFood(PANTRY[index % 3][0]),
          quantity: 0,
          status: index % 5 === 0 ? 'discarded' : 'used',
          archiveDate: addCalendarMonths(getToday(), -(index % 6)),
        })),
      ),
    async addCheckups(user: TestUser): Promise<void> {
      for (const checkup of CHECKUPS) {
        await api.send(user, 'PUT', `/checkups/${randomUUID()}`, checkup);
      }
    },
  };
}

export type Households = Awaited<ReturnType<typeof createHouseholds>>;
