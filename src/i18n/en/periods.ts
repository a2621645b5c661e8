export const periods = {
  earlierMonths: 'Earlier months',
  laterMonths: 'Later months',
  month: 'Month',
  chipLabel: 'Period: {{period}}',
  show: 'Show {{period}}',
  allDates: 'All dates',
  title: 'Choose a period',
  customRange: 'Or a custom range',
  from: 'From',
  to: 'To',
} as const;
