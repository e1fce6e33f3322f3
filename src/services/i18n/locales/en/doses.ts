export const doses = {
  adjustment: {
    up: 'Raise {{name}}',
    down: 'Lower {{name}}',
  },
  count: {
    jug_one: '{{quantity}} jug',
    jug_other: '{{quantity}} jugs',
    bag_one: '{{quantity}} bag',
    bag_other: '{{quantity}} bags',
    tablet_one: '{{quantity}} tablet',
    tablet_other: '{{quantity}} tablets',
    scoop_one: '{{quantity}} scoop',
    scoop_other: '{{quantity}} scoops',
    teaspoon_one: '{{quantity}} teaspoon',
    teaspoon_other: '{{quantity}} teaspoons',
    tablespoon_one: '{{quantity}} tablespoon',
    tablespoon_other: '{{quantity}} tablespoons',
    cup_one: '{{quantity}} cup',
    cup_other: '{{quantity}} cups',
  },
  countWithSize: '{{measure}} of {{size}}',
  change: {
    measured: '{{name}} from {{before}} to about {{after}}',
    up: '{{name}} up by about {{difference}}',
    down: '{{name}} down by about {{difference}}',
  },
  method: {
    pourAcid:
      'With the pump on, pour a thin stream in front of a return at the deep end, then brush there. Never use the skimmer.',
    pourCaustic:
      'With the pump on, pour very slowly in front of a return, close to the water so that nothing splashes.',
    pourAtReturn: 'With the pump on, pour slowly in front of a return.',
    broadcast: 'With the pump on, scatter it over the deep end with the wind behind you.',
    broadcastAndBrush:
      'With the pump on, scatter it over the deep end and brush until none is left on the floor.',
    dissolveInColdWater:
      'Stir it slowly into a large bucket of cold water, which will get hot. Pour that in with the pump on.',
    feeder:
      'Put it in its own feeder or floater, never in the skimmer. It takes 3 to 7 days to dissolve, so it gives no quick rise.',
    sock: 'Hang it in a sock in front of a return, and squeeze it now and then. It takes days to show in a test.',
    broadcastWithCellOff:
      'Turn the salt cell off for 24 hours. With the pump on, spread the salt and brush until it dissolves. Not on plaster under 30 days old.',
    followLabel: 'Add it as its label directs, with the pump on.',
  },
  spaMethod: {
    liquid:
      'With the jets on, pour slowly, close to the water. Leave the cover open for 30 minutes.',
    solid: 'With the jets on, sprinkle it over the water. Leave the cover open for 30 minutes.',
  },
  safety: {
    acid: 'Wear goggles and gloves. Never mix with chlorine or bromine.',
    base: 'Wear goggles. Never mix with acid, and add no calcium the same day.',
    caustic: 'It burns and can blind. Wear goggles and gloves. Never mix with acid.',
    oxidizer: 'Wear goggles and gloves. Never mix with acid or any other product.',
    reducer: 'Wear gloves. Never mix with acid or dry sanitizer.',
    calcium:
      'It gets hot: never dissolve it in a bucket. Add no pH or alkalinity increaser the same day.',
    neutral: 'Add it on its own, with nobody in the water.',
  },
  labelWins: 'If the product’s label says otherwise, follow the label.',
  approximate: 'Approximate: a label’s pH rate ignores your alkalinity.',
  containerSize: {
    jug: '{{size}} per jug',
    bag: '{{size}} per bag',
    tablet: '{{size}} per tablet',
    scoop: '{{size}} per scoop',
  },
};
