export const impact = {
  period: 'Period',
  days: '{{count}} days',
  empty: 'No completed improvements in this period',
  emptyHint: 'Choose a longer period or another team.',
  roi: 'Return on investment',
  noRoi: 'Not available',
  noHours:
    'No hours were recorded, so there is nothing to compare the savings with.',
  noHourlyCost: 'The hourly cost is 0. An admin can set it.',
  savings: 'Estimated savings',
  invested: '{{hours}} h invested at {{rate}}',
  missingFigures_one:
    '{{count}} idea gave no savings or no hours, counted as 0.',
  missingFigures_other:
    '{{count}} ideas gave no savings or no hours, counted as 0.',
  completed: 'Completed',
  morale: 'Team morale',
  customer: 'Customer satisfaction',
  rating: '{{rating}} / 5',
  byStep: 'Ideas by step',
  byStepHint: 'Today, whatever the period',
  stepCount: '{{step}}: {{count}}',
  trend: 'Trend',
  measures: { completedCount: 'Ideas completed', savings: 'Savings' },
  trendPoint: 'From {{date}}: {{value}}',
  trendAxis: 'Each bar covers about {{count}} days',
} as const;
