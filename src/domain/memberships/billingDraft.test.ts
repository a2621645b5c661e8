import { calculateBillingDraft, DEFAULT_BILLING_ENTRIES } from './billingDraft';

function calculateDraft(entries = {}) {
  const planPrices = { feePaise: 500_00, registrationFeePaise: 100_00 };
  return calculateBillingDraft({ ...DEFAULT_BILLING_ENTRIES, ...entries }, planPrices);
}

describe('calculateBillingDraft', () => {
  test('bills the plan and its registration fee, and assumes no payment', () => {
    expect(calculateDraft()).toMatchObject({
      totalPaise: 600_00,
      paidPaise: 0,
      duePaise: 600_00,
      isValid: true,
    });
  });

  test('drops a registration fee that is switched off', () => {
    expect(calculateDraft({ hasRegistrationFee: false }).totalPaise).toBe(500_00);
  });

  test('subtracts the discount and the payment from a typed fee', () => {
    const draft = calculateDraft({
      feeText: '1,200.5',
      discountText: 'Rs. 50/-',
      paidText: '₹ 400',
    });

    expect(draft).toMatchObject({ totalPaise: 1_250_50, duePaise: 850_50 });
  });

  test.each([
    ['paidText', '600.01', 'paidAboveTotal'],
    ['paidText', '-5', 'invalidAmount'],
    ['discountText', '601', 'discountAboveFee'],
    ['feeText', '', 'feeRequired'],
    ['feeText', '10,00,000', 'feeAboveLimit'],
  ])('refuses %s "%s"', (fieldName, text, expectedError) => {
    expect(calculateDraft({ [fieldName]: text })).toMatchObject({
      isValid: false,
      errors: { [fieldName]: expectedError },
    });
  });
});
