import type { about as english } from '../en/about';

export const about: typeof english = {
  version: 'Limpid, versión {{version}}',
  topic: {
    privacy: {
      title: 'No se recopila nada',
      body: 'Limpid no tiene cuenta, servidor, publicidad ni rastreo. Tus datos solo salen de este teléfono en tus exportaciones, tus copias de seguridad y las del propio teléfono.',
    },
    doses: {
      title: 'Cómo se calculan las dosis',
      body: 'Las dosis salen de un modelo químico del agua que tiene en cuenta la alcalinidad, el estabilizante, los boratos, la sal y la temperatura. No pueden ser más exactas que tu análisis y tu volumen: vuelve a analizar después de añadir. La etiqueta del producto siempre manda.',
    },
    targets: {
      title: 'Los objetivos son orientativos',
      body: 'Los rangos recomendados son para piscinas y spas privados. Una piscina pública debe cumplir su normativa local, que puede ser distinta.',
    },
    fonts: {
      title: 'Tipografías',
      body: 'Atkinson Hyperlegible Next y Barlow Semi Condensed, ambas con licencia SIL Open Font License.',
    },
  },
};
