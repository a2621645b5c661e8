export const heldMoney = {
  'settle.entry': 'Settle the held money of {{name}}',
  'settle.activity': 'Settled the held money of {{name}}',
  'settled.applied': '{{amount}} applied to dues',
  'settled.kept': '{{amount}} kept',
  'settled.returned': '{{payment}} returned',
  open: 'Open deposit and advance',
  'part.deposit': '{{amount}} as a deposit',
  'part.advance': '{{amount}} as an advance',
} as const;
