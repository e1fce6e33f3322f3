import type { doses as english } from '../en/doses';

export const doses: typeof english = {
  adjustment: {
    up: 'Monter {{name}}',
    down: 'Baisser {{name}}',
  },
  count: {
    jug_one: '{{quantity}} bidon',
    jug_other: '{{quantity}} bidons',
    bag_one: '{{quantity}} sac',
    bag_other: '{{quantity}} sacs',
    tablet_one: '{{quantity}} galet',
    tablet_other: '{{quantity}} galets',
    scoop_one: '{{quantity}} dosette',
    scoop_other: '{{quantity}} dosettes',
    teaspoon_one: '{{quantity}} c. à café',
    teaspoon_other: '{{quantity}} c. à café',
    tablespoon_one: '{{quantity}} c. à soupe',
    tablespoon_other: '{{quantity}} c. à soupe',
    cup_one: '{{quantity}} tasse',
    cup_other: '{{quantity}} tasses',
  },
  countWithSize: '{{measure}} de {{size}}',
  change: {
    measured: '{{name}}\u00a0: de {{before}} à environ {{after}}',
    up: '{{name}}\u00a0: hausse d’environ {{difference}}',
    down: '{{name}}\u00a0: baisse d’environ {{difference}}',
  },
  method: {
    pourAcid:
      'Filtration en marche, versez en filet devant une buse de refoulement du grand bain, puis brossez. Jamais dans le skimmer.',
    pourCaustic:
      'Filtration en marche, versez très lentement devant une buse de refoulement, près de l’eau pour ne pas éclabousser.',
    pourAtReturn: 'Filtration en marche, versez lentement devant une buse de refoulement.',
    broadcast: 'Filtration en marche, répartissez le produit sur le grand bain, dos au vent.',
    broadcastAndBrush:
      'Filtration en marche, répartissez le produit sur le grand bain et brossez jusqu’à ce qu’il n’en reste plus au fond.',
    dissolveInColdWater:
      'Dissolvez le produit peu à peu dans un grand seau d’eau froide, qui va chauffer. Versez, filtration en marche.',
    feeder:
      'Placez le produit dans son propre doseur ou diffuseur, jamais dans le skimmer. Il fond en 3 à 7 jours\u00a0: la hausse est lente.',
    sock: 'Suspendez le produit dans une chaussette devant une buse et pressez-la de temps en temps. Il met des jours à apparaître à l’analyse.',
    broadcastWithCellOff:
      'Coupez l’électrolyseur 24 heures. Filtration en marche, répartissez le sel et brossez jusqu’à dissolution. Pas sur un enduit de moins de 30 jours.',
    followLabel: 'Ajoutez le produit comme l’indique son étiquette, filtration en marche.',
  },
  spaMethod: {
    liquid:
      'Jets en marche, versez lentement, près de l’eau. Laissez la couverture ouverte 30 minutes.',
    solid:
      'Jets en marche, saupoudrez le produit sur l’eau. Laissez la couverture ouverte 30 minutes.',
  },
  safety: {
    acid: 'Portez lunettes et gants. Ne mélangez jamais avec du chlore ou du brome.',
    base: 'Portez des lunettes. Ne mélangez jamais avec un acide, et pas de calcium le même jour.',
    caustic:
      'Ce produit brûle et peut rendre aveugle. Portez lunettes et gants. Ne mélangez jamais avec un acide.',
    oxidizer: 'Portez lunettes et gants. Ne mélangez jamais avec un acide ou un autre produit.',
    reducer: 'Portez des gants. Ne mélangez jamais avec un acide ou un désinfectant solide.',
    calcium:
      'Ce produit chauffe\u00a0: ne le dissolvez jamais dans un seau. Pas de pH plus ni de TAC plus le même jour.',
    neutral: 'Ajoutez ce produit seul, sans personne dans l’eau.',
  },
  labelWins: 'Si l’étiquette du produit dit autre chose, suivez l’étiquette.',
  approximate: 'Approximatif\u00a0: le dosage pH d’une étiquette ignore votre alcalinité.',
  containerSize: {
    jug: '{{size}} par bidon',
    bag: '{{size}} par sac',
    tablet: '{{size}} par galet',
    scoop: '{{size}} par dosette',
  },
};
