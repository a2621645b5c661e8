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

describe('the amount to collect for a ₹500 fee', () => {
  const openInvoice = { amountPaise: 550_00, discountPaise: 0, paidPaise: 350_00 };

  function calculateSale(proposal: object, entries = {}) {
    return calculateBillingDraft(
      { ...DEFAULT_BILLING_ENTRIES, ...entries },
      { feePaise: 500_00, registrationFeePaise: 0, ...proposal },
    );
  }

  test('includes an earlier due, which stays off the new invoice', () => {
    expect(calculateSale({ openInvoices: [openInvoice] })).toMatchObject({
      totalPaise: 500_00,
      toCollectPaise: 700_00,
    });
  });

  test('is lowered by an advance', () => {
    expect(calculateSale({ heldAdvancePaise: 200_00 }).toCollectPaise).toBe(300_00);
  });

  test('includes a deposit, which is not due when nothing is paid', () => {
    expect(calculateSale({ depositPaise: 300_00 })).toMatchObject({
      toCollectPaise: 800_00,
      duePaise: 500_00,
    });
  });

  test('includes a named charge', () => {
    const charges = [{ name: 'ID card', amountText: '50' }];

    expect(calculateSale({}, { charges }).toCollectPaise).toBe(550_00);
  });

  test('refuses a charge without a name', () => {
    const charges = [{ name: ' ', amountText: '50' }];

    expect(calculateSale({}, { charges }).errors).toEqual({
      'charges.0.amountText': 'chargeNameRequired',
    });
  });

  test.each([
    ['700', true],
    ['7000', false],
  ])('with ₹200 accepted as an advance, a payment of %s is valid: %s', (paidText, expected) => {
    expect(calculateSale({}, { paidText, advancePaise: 200_00 }).isValid).toBe(expected);
  });
});

test.each([
  ['0', 800_00, 300_00],
  ['100', 800_00, 200_00],
  ['500', 600_00, 0],
])('paying ₹%s of an ₹800 fee and a ₹300 deposit', (paidText, duePaise, untakenDepositPaise) => {
  const proposal = { feePaise: 800_00, registrationFeePaise: 0, depositPaise: 300_00 };
  expect(calculateBillingDraft({ ...DEFAULT_BILLING_ENTRIES, paidText }, proposal)).toMatchObject({
    duePaise,
    untakenDepositPaise,
  });
});
