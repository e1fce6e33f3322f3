import type { doses as english } from '../en/doses';

export const doses: typeof english = {
  adjustment: {
    up: 'Subir {{name}}',
    down: 'Bajar {{name}}',
  },
  count: {
    jug_one: '{{quantity}} garrafa',
    jug_other: '{{quantity}} garrafas',
    bag_one: '{{quantity}} saco',
    bag_other: '{{quantity}} sacos',
    tablet_one: '{{quantity}} pastilla',
    tablet_other: '{{quantity}} pastillas',
    scoop_one: '{{quantity}} medida',
    scoop_other: '{{quantity}} medidas',
    teaspoon_one: '{{quantity}} cucharadita',
    teaspoon_other: '{{quantity}} cucharaditas',
    tablespoon_one: '{{quantity}} cucharada',
    tablespoon_other: '{{quantity}} cucharadas',
    cup_one: '{{quantity}} taza',
    cup_other: '{{quantity}} tazas',
  },
  countWithSize: '{{measure}} de {{size}}',
  change: {
    measured: '{{name}}: de {{before}} a cerca de {{after}}',
    up: '{{name}}: cerca de {{difference}} más',
    down: '{{name}}: cerca de {{difference}} menos',
  },
  method: {
    pourAcid:
      'Con la bomba en marcha, vierte un chorro fino ante una boquilla de impulsión de la parte honda y cepilla la zona. Nunca por el skimmer.',
    pourCaustic:
      'Con la bomba en marcha, vierte muy despacio ante una boquilla de impulsión, cerca del agua para no salpicar.',
    pourAtReturn: 'Con la bomba en marcha, vierte despacio ante una boquilla de impulsión.',
    broadcast: 'Con la bomba en marcha, espárcelo por la parte honda, de espaldas al viento.',
    broadcastAndBrush:
      'Con la bomba en marcha, espárcelo por la parte honda y cepilla hasta que no quede nada en el fondo.',
    dissolveInColdWater:
      'Disuélvelo poco a poco en un cubo grande de agua fría, que se calentará. Viértelo con la bomba en marcha.',
    feeder:
      'Ponlo en su propio dosificador o flotador, nunca en el skimmer. Tarda de 3 a 7 días en disolverse, así que no sirve para una subida rápida.',
    sock: 'Cuélgalo en un calcetín ante una boquilla de impulsión y apriétalo de vez en cuando. Tarda días en verse en un análisis.',
    broadcastWithCellOff:
      'Apaga el clorador salino 24 horas. Con la bomba en marcha, reparte la sal y cepilla hasta disolverla. No sobre un revestimiento de obra de menos de 30 días.',
    followLabel: 'Añádelo como indique su etiqueta, con la bomba en marcha.',
  },
  spaMethod: {
    liquid:
      'Con los chorros en marcha, vierte despacio, cerca del agua. Deja la cubierta abierta 30 minutos.',
    solid:
      'Con los chorros en marcha, espárcelo sobre el agua. Deja la cubierta abierta 30 minutos.',
  },
  safety: {
    acid: 'Usa gafas y guantes. Nunca lo mezcles con cloro ni bromo.',
    base: 'Usa gafas. Nunca lo mezcles con ácido ni añadas calcio el mismo día.',
    caustic: 'Quema y puede causar ceguera. Usa gafas y guantes. Nunca lo mezcles con ácido.',
    oxidizer: 'Usa gafas y guantes. Nunca lo mezcles con ácido ni con otro producto.',
    reducer: 'Usa guantes. Nunca lo mezcles con ácido ni con desinfectante sólido.',
    calcium:
      'Se calienta: nunca lo disuelvas en un cubo. No añadas incrementador de pH ni de alcalinidad el mismo día.',
    neutral: 'Añádelo por separado, sin nadie en el agua.',
  },
  labelWins: 'Si la etiqueta del producto dice otra cosa, sigue la etiqueta.',
  approximate: 'Aproximado: la dosis de pH de una etiqueta no tiene en cuenta tu alcalinidad.',
  containerSize: {
    jug: '{{size}} por garrafa',
    bag: '{{size}} por saco',
    tablet: '{{size}} por pastilla',
    scoop: '{{size}} por medida',
  },
};
