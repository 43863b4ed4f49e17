import fc from 'fast-check';
import { trialOffer } from '../../src/rules/listing';
import { productKeys } from '../../src/rules/model-key';
import { refusedGear } from '../../src/rules/refused-gear';

describe('refused gear', () => {
  test.each([
    ['Drop-side crib', 'other'],
    ['DROPSIDE wooden COT', 'other'],
    ['Crib with a drop‑down side', 'other'],
    ['Oak bed, drop side', 'cot'],
    ['No scratches, drop side crib', 'other'],
    ['Crib  Bumpers', 'other'],
    ['Braided cot-bumper', 'other'],
    ['Bumper pads for a crib', 'other'],
    ['Mattress and bumper', 'cot'],
    ['Nestchen', 'other'],
    ['Inclined baby sleeper', 'bouncer'],
    ['Fisher-Price Rock ’n Play', 'bouncer'],
    ['Ｉnclíned Sleeper', 'other'],
  ])('%s is refused', (title, category) => {
    expect(refusedGear({ title, category }, 'DE')).toHaveProperty('title');
  });

  test.each([
    ['Stroller with bumper bar', 'stroller'],
    ['Fixed sides, not a drop-side crib', 'cot'],
    ['This crib has no drop side', 'cot'],
    ['Cot without bumpers', 'cot'],
    ['Never use pillows, blankets or crib bumpers', 'cot'],
    ['Cot bumpers are not included', 'cot'],
    ['Bedside crib with a drop-down side', 'cot'],
    ['Wagon with a drop-down side', 'ride_on'],
    ['Bumper car', 'ride_on'],
    ['Reclining seat, good for a light sleeper', 'stroller'],
    ['Easywalker Jackey', 'stroller'],
    ['Wooden push-along walker', 'toy'],
  ])('%s is allowed, in Canada too', (text, category) => {
    expect(
      refusedGear({ title: text, description: text, category }, 'CA'),
    ).toBeNull();
  });

  test('walkers are refused in Canada only', () => {
    for (const item of [
      { title: 'First steps', category: 'walker' },
      { title: 'Chicco Walker', category: 'toy' },
      {
        title: 'First steps',
        description: 'A sit-in walker.',
        category: 'toy',
      },
    ]) {
      expect(refusedGear(item, 'CA')).not.toBeNull();
      expect(refusedGear(item, 'DE')).toBeNull();
    }
  });
});

describe('product keys', () => {
  test.each([
    [
      ['Babyzen', 'YOYO²'],
      [' BABY-ZEN ', 'babyzen yoyo 2'],
    ],
    [
      ['BabyBjörn®', 'Bliss'],
      ['Baby Bjorn', 'Baby Björn bliss'],
    ],
    [
      ['Phil & Teds', 'Dot+'],
      ['phil and teds', 'dot plus'],
    ],
  ])('%j matches %j', (...spellings) => {
    const [first, second] = spellings.map(([brand, model]) =>
      productKeys({ brand, model }),
    );
    expect(first).toEqual(second);
  });

  test('different models and other scripts stay apart', () => {
    const models = ['Fox 3', 'Fox 5', 'スゴカル', 'ラクーナ', 'Bugaboo'];
    const keys = models.map(
      (model) => productKeys({ brand: 'Bugaboo', model }).modelKey,
    );
    expect(new Set(keys).size).toBe(models.length);
    expect(keys).not.toContain(null);
  });
});

test('a trial offer never credits more than the rent or half the price', () => {
  const cents = fc.integer({ min: 1, max: 1_000_000 });
  const terms = fc.record({
    pricePerDayCents: cents,
    pricePerWeekCents: fc.option(cents),
    salePriceCents: cents,
    minDays: fc.integer({ min: 1, max: 365 }),
    creditDays: fc.integer({ min: 0, max: 30 }),
  });
  fc.assert(
    fc.property(terms, (item) => {
      const { days, rentCents, creditCents, keepCents } = trialOffer(item);
      expect(days).toBeGreaterThanOrEqual(item.minDays);
      expect(creditCents).toBeLessThanOrEqual(
        Math.min(rentCents, item.salePriceCents / 2),
      );
      expect(creditCents + keepCents).toBe(item.salePriceCents);
    }),
    { seed: 5 },
  );
});
