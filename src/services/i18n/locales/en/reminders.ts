export const reminders = {
  due: {
    today: 'Due today',
    inDays_one: 'Due in {{count}} day',
    inDays_other: 'Due in {{count}} days',
    overdue_one: '{{count}} day overdue',
    overdue_other: '{{count}} days overdue',
    summary: 'Due: {{names}}',
  },
  task: {
    test: 'Test the water',
    monthlyTest: 'Test {{names}}',
    waterChange: 'Change the water',
    more: '{{names}} and {{moreCount}} more',
  },
};
