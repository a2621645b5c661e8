import { getPriceOffer } from './agreedPrice';
import type { SaleQuote } from './saleQuote';

/** Three periods of a ₹500 plan. */
function buildQuote(overrides: Partial<SaleQuote> = {}) {
  return {
    periodCount: 3,
    planPricePaise: 500_00,
    agreedPricePaise: null,
    ...overrides,
  } as SaleQuote;
}

test("the plan's own fee is not offered for keeping", () => {
  expect(getPriceOffer(buildQuote(), 1_500_00, null)).toBeNull();
});

test('the fee for a part of a period is not offered for keeping', () => {
  expect(getPriceOffer(buildQuote({ periodCount: null }), 700_00, true)).toBeNull();
});

test('another fee is offered, and changes nothing until it is kept', () => {
  expect(getPriceOffer(buildQuote(), 1_350_00, null)).toEqual({
    pricePaise: 450_00,
    isKept: false,
  });
});

test('a kept fee becomes the price of one period', () => {
  expect(getPriceOffer(buildQuote(), 1_350_00, true).change).toEqual({
    pricePaise: 450_00,
    expectedPaise: null,
  });
});

describe('with ₹450 agreed', () => {
  const quote = buildQuote({ agreedPricePaise: 450_00 });

  test('a different fee for this once leaves the agreement', () => {
    expect(getPriceOffer(quote, 1_200_00, null).change).toBeUndefined();
  });

  test('switching the offer off ends the agreement', () => {
    expect(getPriceOffer(quote, 1_350_00, false).change).toEqual({
      pricePaise: null,
      expectedPaise: 450_00,
    });
  });

  test("keeping the plan's price ends the agreement", () => {
    expect(getPriceOffer(quote, 1_500_00, true).change).toEqual({
      pricePaise: null,
      expectedPaise: 450_00,
    });
  });
});
