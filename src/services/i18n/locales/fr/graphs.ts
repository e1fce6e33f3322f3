import type { graphs as english } from '../en/graphs';

export const graphs: typeof english = {
  gauge: {
    zone: { low: 'Agressive', ok: 'Équilibrée', high: 'Entartrante' },
    noValue: 'Sans valeur',
  },
  curve: {
    summary: 'Courbe\u00a0: plus l’eau contient de stabilisant, plus il lui faut de chlore libre.',
    fcAxis: 'Chlore libre, ppm',
    cyaAxis: 'Stabilisant, ppm',
    line: { minimum: 'Minimum', target: 'Cible', slam: 'Choc', mustard: 'Moutarde' },
    you: 'Vous',
    levels:
      'Votre chlore est à {{fc}}. Conseillé avec {{cya}} de stabilisant\u00a0: minimum {{minimum}}, idéal {{ideal}}, choc {{slam}}, algues moutarde {{mustard}}.',
    noReading: 'Mesurez le chlore libre et le stabilisant pour situer votre eau.',
  },
};
