export const forecast = {
  unavailable: 'No chlorine forecast yet',
  needsSaltCell: 'Enter your salt cell’s setting to get one.',
  tooFewTests_one: 'Test chlorine on {{count}} more day.',
  tooFewTests_other: 'Test chlorine on {{count}} more days.',
  summary: 'About {{fc}} now, using {{loss}} a day',
  minimum: {
    now: 'Chlorine is probably low now',
    today: 'Chlorine may run low today',
    tomorrow: 'Chlorine should last until tomorrow',
    weekday: 'Chlorine should last until {{weekday}}',
    notSoon: 'Chlorine should last the week',
  },
};
