import { v4 as createUuid } from 'uuid';

import type {
  CatalogFood,
  ItemSource,
  PantryItem,
  ScanJob,
  Unit,
} from '../../services/api/generated';
import { toCalendarDate, type CalendarDate } from '../../utils/dates';
import { estimateExpiryDate } from '../../utils/expiry';
import { getFoodKey } from '../../utils/listEntry';
import { createDraft, type PantryDraft } from '../../utils/pantryDraft';
import { MAX_QUANTITY, roundQuantity } from '../../utils/quantity';
import { normalizeText } from '../../utils/search';

/** Above the server's confidence in a partial voice match and in any food seen without a label. */
const MIN_SURE_CONFIDENCE = 0.8;

type FoodsById = ReadonlyMap<string, CatalogFood>;

export interface ReviewRow {
  id: string;
  draft: PantryDraft;
  /** Null for a draft that the user made or has edited. */
  certainty: 'sure' | 'doubtful' | null;
  /** The printed or spoken text that the draft was recognised from. */
  sourceTexts: string[];
  /** The shopping list items that the draft came from. */
  listItemIds: string[];
}

export function createRow(
  draft: PantryDraft,
  fields: Partial<ReviewRow> = {},
): ReviewRow {
  return {
    id: createUuid(),
    draft,
    certainty: null,
    sourceTexts: [],
    listItemIds: [],
    ...fields,
  };
}

const getFood = (foodsById: FoodsById, foodId: string | null) =>
  foodId === null ? undefined : foodsById.get(foodId);

function isRepeat(a: PantryDraft, b: PantryDraft): boolean {
  return (
    a.unit === b.unit &&
    a.location === b.location &&
    a.expiryDate === b.expiryDate &&
    a.barcode === b.barcode &&
    a.quantity + b.quantity <= MAX_QUANTITY &&
    normalizeText(a.name) === normalizeText(b.name)
  );
}

function combineRows(row: ReviewRow, repeat: ReviewRow): ReviewRow {
  return {
    id: row.id,
    draft: {
      ...row.draft,
      quantity: roundQuantity(row.draft.quantity + repeat.draft.quantity),
    },
    certainty: repeat.certainty === 'doubtful' ? 'doubtful' : row.certainty,
    sourceTexts: [...new Set([...row.sourceTexts, ...repeat.sourceTexts])],
    listItemIds: [...row.listItemIds, ...repeat.listItemIds],
  };
}

/** Appends `newRow`, or adds its quantity to the row that it repeats. */
export function addRow(rows: ReviewRow[], newRow: ReviewRow): ReviewRow[] {
  const repeatedRow = rows.find(row => isRepeat(row.draft, newRow.draft));
  return repeatedRow
    ? rows.map(row => (row === repeatedRow ? combineRows(row, newRow) : row))
    : [...rows, newRow];
}

/** Inserts `removedRows` into `rows` at the indexes that they had in `previousRows`. */
export function restoreRows(
  rows: ReviewRow[],
  removedRows: ReviewRow[],
  previousRows: ReviewRow[],
): ReviewRow[] {
  const restoredRows = [...rows];
  for (const row of removedRows) {
    restoredRows.splice(previousRows.indexOf(row), 0, row);
  }
  return restoredRows;
}

/** Returns the receipt's date, or the day of the scan when it has none or a later one. */
export function getPurchaseDate(job: ScanJob): CalendarDate {
  const scanDate = toCalendarDate(new Date(job.createdAt));
  return job.purchaseDate && job.purchaseDate < scanDate
    ? job.purchaseDate
    : scanDate;
}

/** Combines repeats and puts doubtful rows first. */
export function createScanRows(
  job: ScanJob,
  source: ItemSource,
  foodsById: FoodsById,
): ReviewRow[] {
  const purchaseDate = getPurchaseDate(job);
  const rows = job.draftItems
    .map(({ confidence, sourceText, ...item }) => {
      const food = getFood(foodsById, item.foodId);
      // Food seen in the fridge stays there, unless it does not keep in one, such as ice cream.
      const location =
        source === 'fridge' && food?.shelfLifeDays.fridge
          ? 'fridge'
          : undefined;
      return createRow(
        createDraft({ ...item, source, location, purchaseDate }, food),
        {
          certainty: confidence >= MIN_SURE_CONFIDENCE ? 'sure' : 'doubtful',
          sourceTexts: sourceText ? [sourceText] : [],
        },
      );
    })
    .reduce(addRow, []);
  return [
    ...rows.filter(row => row.certainty === 'doubtful'),
    ...rows.filter(row => row.certainty !== 'doubtful'),
  ];
}

/** Restarts an estimated shelf life from `purchaseDate`. A date that the user set stays. */
export function changePurchaseDate(
  draft: PantryDraft,
  purchaseDate: CalendarDate,
  foodsById: FoodsById,
): PantryDraft {
  const food = getFood(foodsById, draft.foodId);
  return {
    ...draft,
    purchaseDate,
    expiryDate: draft.isExpiryEstimated
      ? estimateExpiryDate(food, draft.location, purchaseDate)
      : draft.expiryDate,
  };
}

export type HeldAmounts = ReadonlyMap<Unit, number>;

/** Returns a function that gives how much of a draft's food `items` hold, by unit. */
export function indexHeldAmounts(
  items: PantryItem[],
): (draft: PantryDraft) => HeldAmounts | undefined {
  const amountsByKey = new Map<string, Map<Unit, number>>();
  for (const item of items) {
    const amounts =
      amountsByKey.get(getFoodKey(item)) ?? new Map<Unit, number>();
    const total = (amounts.get(item.unit) ?? 0) + item.quantity;
    amountsByKey.set(
      getFoodKey(item),
      amounts.set(item.unit, roundQuantity(total)),
    );
  }
  return draft => amountsByKey.get(getFoodKey(draft));
}
