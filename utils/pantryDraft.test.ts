import { MILK, RICE } from '../test-utils/factories';
import { createDraft, estimateExpiryAfterMove } from './pantryDraft';

const milk = createDraft({ purchaseDate: '2027-01-01' }, MILK);

test('a draft takes its unit, location and estimate from the catalog', () => {
  expect(milk).toMatchObject({
    unit: 'l',
    location: 'fridge',
    expiryDate: '2027-01-08',
    isExpiryEstimated: true,
  });
});

test('a known expiry date is not an estimate', () => {
  expect(createDraft({ expiryDate: '2027-02-05' }, MILK)).toMatchObject({
    expiryDate: '2027-02-05',
    isExpiryEstimated: false,
  });
});

test('a location without a shelf life has no estimate', () => {
  expect(createDraft({ location: 'pantry' }, MILK).expiryDate).toBeNull();
});

test('the location "other" uses the pantry shelf life', () => {
  expect(
    createDraft({ location: 'other', purchaseDate: '2027-01-01' }, RICE)
      .expiryDate,
  ).toBe('2028-01-01');
});

test('thawing restarts the shelf life on the day of the move', () => {
  const frozenMilk = createDraft(
    { location: 'freezer', purchaseDate: '2027-01-01' },
    MILK,
  );

  expect(
    estimateExpiryAfterMove(frozenMilk, MILK, 'fridge', '2027-03-01'),
  ).toBe('2027-03-08');
});

test('moving back to the original location restores the original estimate', () => {
  expect(estimateExpiryAfterMove(milk, MILK, 'fridge', '2027-01-06')).toBe(
    '2027-01-08',
  );
});
