import type { units as english } from '../en/units';

export const units: typeof english = {
  symbol: {
    g: 'g',
    kg: 'kg',
    oz: 'oz',
    lb: 'lb',
    ml: 'mL',
    L: 'L',
    m3: 'm³',
    floz: 'fl\u00a0oz',
    gal: 'gal',
    impFloz: 'fl\u00a0oz\u00a0imp.',
    impGal: 'gal\u00a0imp.',
    m: 'm',
    ft: 'pies',
    ppm: 'ppm',
    ppb: 'ppb',
    gPerL: 'g/L',
    frenchDegree: '°f',
    germanDegree: '°dH',
    celsius: '°C',
    fahrenheit: '°F',
    mV: 'mV',
    ntu: 'NTU',
  },
};
