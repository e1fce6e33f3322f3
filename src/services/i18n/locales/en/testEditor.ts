export const testEditor = {
  entry: {
    dateTime: 'Date and time',
    now: 'Now',
    futureTime: 'That time is in the future. Pick an earlier one.',
    tooEarly: 'That date is too long ago. Check the year.',
    pool: 'Pool or spa',
    poolHint: 'Choose another to move this record there.',
    deleted: {
      tests: 'Test deleted',
      additions: 'Addition deleted',
      maintenanceEvents: 'Maintenance deleted',
    },
  },
  issue: {
    tooLow: 'That is unusually low.',
    tooHigh: 'That is unusually high.',
    wrongUnit: 'That looks like a reading in {{unit}}.',
    decimalShift: 'That looks like a slip of the decimal point or a zero.',
    totalAsCombined: 'That looks like total chlorine.',
    combinedAsTotal: 'That looks like combined chlorine.',
    belowFreeChlorine: 'Total chlorine cannot be less than free chlorine. Check the test.',
    belowSalt: 'Dissolved solids include the salt, so they cannot be less.',
    boricAcid: 'That looks like boric acid. Borate is counted as boron.',
    conductivity: 'That may be conductivity in µS/cm. Set the meter to ppm.',
    suggestion: 'Did you mean {{value}}?',
  },
};
