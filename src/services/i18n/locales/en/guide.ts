export const guide = {
  tracked: 'What you track',
  untracked: 'Other readings',
  target: 'Your target: {{range}}, ideal {{ideal}}',
  heading: {
    meaning: 'What it is',
    low: 'When it is low',
    high: 'When it is high',
    testing: 'Testing it',
  },
  rate: {
    up: 'Here, {{amount}} adds {{change}}.',
    down: 'Here, {{amount}} removes {{change}}.',
  },
  calculate: 'Calculate dose',
  article: {
    fc: {
      summary: 'Kills germs and algae',
      meaning:
        'The chlorine still available to kill germs and algae. Sun and swimmers use some up every day. Stabilizer holds most of it in reserve, so the more stabilizer there is, the more free chlorine the water needs.',
      low: 'Germs survive and algae can take hold in a day or two, while the water still looks clear. Raise it today, before anything else. Liquid chlorine leaves only salt behind; dichlor and trichlor also add stabilizer, and cal-hypo adds calcium.',
      high: 'It can irritate skin and eyes and bleach liners and covers. Stop adding chlorine and uncover the water: the sun usually brings it down in a day or two. Use a neutralizer only when you cannot wait, because any excess destroys your next dose.',
      testing:
        'Test at least twice a week, at elbow depth and away from a return. Very high chlorine bleaches strips and DPD tests so that they look like zero. A FAS-DPD drop kit reads to about 50 ppm.',
    },
    bromine: {
      summary: 'The sanitizer for hot water',
      meaning:
        'A sanitizer that suits hot, covered water. Used bromine turns into bromide, and an oxidizer (chlorine or non-chlorine shock) turns that reserve back into bromine. After each refill, build the reserve with sodium bromide, which raises no reading by itself.',
      low: 'Bacteria multiply within hours in warm water. Add granules today, and stay out until it is back in range. Tablets in a floater keep the level up between tests, but dissolve too slowly to correct it.',
      high: 'It irritates skin and lungs and ages the cover. Take the floater out, open the cover and run the jets. Replacing some water or a little neutralizer is quicker.',
      testing:
        'Test before each use. If your kit has only a chlorine scale, multiply total chlorine by 2.25. Stabilizer does nothing for bromine, and only draining turns bromine water back into chlorine water.',
    },
    ph: {
      summary: 'How acidic or basic the water is',
      meaning:
        'How acidic or basic the water is. It drifts up by itself as carbon dioxide escapes, and faster with jets, waterfalls or a salt cell. No fixed dose works: alkalinity, stabilizer and borate all resist the change, and the calculator allows for each.',
      low: 'The water stings eyes, corrodes heaters, etches plaster and wrinkles vinyl. Soda ash raises it at once and adds alkalinity. If alkalinity is already high, aerate instead: point the returns up or run the jets.',
      high: 'Calcium comes out as scale or cloudiness, metals stain, and chlorine works more slowly. Any acid lowers it, and takes some alkalinity with it. If it climbs back within days, lower the alkalinity.',
      testing:
        'Test it whenever you test the sanitizer. Above 10 ppm of free chlorine the test reads falsely high, so add no acid from it. A result at the end of the scale means that value or beyond.',
    },
    ta: {
      summary: 'Keeps pH steady',
      meaning:
        'Total alkalinity (TA) is the water’s ability to absorb acid, and is mostly bicarbonate. It keeps pH from jumping, but it also pulls pH upward. Acidic sanitizers such as tablets use it up.',
      low: 'Small doses swing the pH, and tablets can make it fall far enough to damage equipment. Bicarbonate raises alkalinity with little effect on pH. Correct it first, then check pH again.',
      high: 'pH keeps rising and scale is more likely, but it is never urgent. Lower it in rounds: add acid down to pH 7.0, aerate until pH is back near 7.6, and repeat. Never pour the total at once.',
      testing:
        'Test weekly. Enter the kit’s result as it is: Limpid allows for the part that comes from stabilizer and borate.',
    },
    ch: {
      summary: 'Protects plaster, or forms scale',
      meaning:
        'Calcium hardness (CH) is the calcium dissolved in the water. Plaster and grout need enough of it; vinyl and acrylic need very little. Evaporation, hard fill water and cal-hypo all raise it.',
      low: 'The water takes calcium from plaster and grout, and a spa foams. Raise it with calcium chloride, on a different day from soda ash or bicarbonate, or the water will cloud.',
      high: 'Scale forms, first in the heater and the salt cell. Only softer water lowers it. Where that is not practical, keep pH and alkalinity near the bottom of their ranges.',
      testing:
        'Test monthly. Strips show total hardness, which includes magnesium: calcium is usually 70 to 85% of it.',
    },
    cya: {
      summary: 'Shields chlorine from the sun',
      meaning:
        'Cyanuric acid (CYA) shields chlorine from sunlight, but also slows it down. That is why your chlorine target follows it. Every 10 ppm of chlorine adds 6 ppm of it from trichlor, or 9 ppm from dichlor.',
      low: 'Outdoors, the sun can destroy most of the chlorine in a few hours. Granules take up to a week to show in a test, so wait before adding more.',
      high: 'Algae grows although the chlorine reading looks normal. Stabilizer hardly breaks down, so replace part of the water and change to a chlorine without stabilizer.',
      testing:
        'Test monthly, in bright daylight. The test is only good to about 15 ppm. Above 100 ppm, mix the sample half and half with tap water and double the result.',
    },
    salt: {
      summary: 'What a salt cell makes chlorine from',
      meaning:
        'A salt cell makes chlorine from salt, and used chlorine turns back into salt. It leaves only with water: backwashing, splashing and overflow. Pools without a cell gain some from chlorine and acid too.',
      low: 'The cell makes less chlorine, or stops. Add most of the salt, let it mix for a day and test before adding the rest. The range in your cell’s manual is the one that counts.',
      high: 'Metal parts and soft stone corrode faster, and some cells switch off. Only replacing water lowers it.',
      testing:
        'Always test before adding. A cell’s own display can be well off, above all in cold water or when the cell is scaled.',
    },
    temperature: {
      summary: 'Changes chlorine use and scaling',
      meaning:
        'Warm water uses sanitizer faster and forms scale more easily. Limpid needs the temperature for both saturation indices.',
      low: 'Cold water is harder on plaster, so let pH sit in the upper part of its range in winter. Many salt cells stop in the cold: add chlorine by hand.',
      high: 'Algae and bacteria grow faster, so test more often. Nobody should be in water over {{maxTemperature}}.',
      testing: 'Measure at elbow depth, away from the heater’s return.',
    },
    cc: {
      summary: 'The cause of “chlorine smell”',
      meaning:
        'Chlorine that has reacted with sweat and other waste but not finished breaking it down. It causes the smell and red eyes that people blame on too much chlorine.',
      low: 'Zero is ideal: the chlorine is keeping up.',
      high: 'Something is using up your chlorine. Keep free chlorine in range and uncover the water. If combined chlorine is still high the next day, run the algae clean-up.',
      testing:
        'Enter it directly, or enter free and total chlorine and Limpid subtracts. Non-chlorine shock shows up falsely as combined chlorine for a day or two.',
    },
    tc: {
      summary: 'Free plus combined chlorine',
      meaning:
        'Free and combined chlorine added together. In healthy water it is the same as free chlorine. Doses are always worked out from free chlorine.',
      low: 'Free chlorine is low too, since it cannot be more than the total. Test it and raise it today.',
      high: 'Compare it with free chlorine. If they match, chlorine is simply high. A gap over 0.5 ppm is combined chlorine, which needs more chlorine, not less.',
      testing:
        'Kits that turn yellow (OTO) show only total chlorine. A total below free chlorine is a testing error: repeat both.',
    },
    borate: {
      summary: 'An optional second pH buffer',
      meaning:
        'An optional buffer that slows the rise of pH, which helps with salt cells and spas. You add acid less often, but more at a time: 50 ppm roughly doubles each dose.',
      low: 'No harm is done; you only lose the buffering. Boric acid is the easy way to raise it. Borax raises pH sharply, so it goes in small parts, each followed by acid.',
      high: 'Borate is harmful to swallow regularly, so keep pets from drinking the water. Only replacing water lowers it. The EU classes borates as toxic to reproduction and restricts their sale.',
      testing:
        'Test every couple of months. Enter it as ppm of boron, as strips print it. A result given as boric acid is 5.7 times larger.',
    },
    phosphate: {
      summary: 'Food for algae',
      meaning:
        'A nutrient for algae, which comes from leaves, fertilizer, tap water and some stain products. With enough sanitizer, algae cannot use it.',
      low: 'Nothing to do. Low phosphate does not replace sanitizer.',
      high: 'Algae blooms faster if the sanitizer slips. A remover is optional: kill any algae first, expect cloudy water for up to three days, then clean the filter. Brands differ widely, so enter your label’s rate.',
      testing:
        'Test clear water, with free chlorine under 5 ppm. Check the unit on the kit: 1 ppm is 1,000 ppb.',
    },
    copper: {
      summary: 'Slows algae, but stains',
      meaning:
        'It comes from ionizers, some algaecides and multi-action tablets, or a corroding heater. It slows algae but kills germs too slowly, so ionized water still needs chlorine.',
      low: 'With an ionizer, turn its output up a little and check the electrodes. Without one, zero is ideal.',
      high: 'It stains surfaces and turns fair hair green, above all after a shock or at high pH. Stop the source and replace some water. If you added none, check whether low pH is corroding the heater.',
      testing: 'Test weekly with an ionizer, and otherwise when stains appear.',
    },
    tds: {
      summary: 'Everything dissolved in the water',
      meaning:
        'Total dissolved solids (TDS) add up salt, calcium and everything else in the water. Every chemical and swimmer raises it, so it is a rough measure of how old the water is.',
      low: 'Harmless by itself. In a salt pool, test the salt.',
      high: 'Find out what it is made of: salt, calcium and stabilizer each have their own test. A spa that reads 1,500 ppm above its fresh fill is due for new water.',
      testing:
        'Set the meter to ppm, not µS/cm. Without a salt reading, Limpid estimates salt from this one.',
    },
    orp: {
      summary: 'A probe’s view of the sanitizer',
      meaning:
        'Oxidation-reduction potential shows how strongly the water oxidizes. Automatic dosers use it, but pH, stabilizer and sunlight all move it, so Limpid never doses from it.',
      low: 'Test the sanitizer and pH with a kit, and correct those. If both are in range, suspect high stabilizer or a dirty probe.',
      high: 'The sanitizer may be high or the pH low. Non-chlorine shock also raises it for a while.',
      testing:
        'Read it at the same time of day, and give the probe a few minutes to settle. Trust its trend more than its value.',
    },
    nitrate: {
      summary: 'Another food for algae',
      meaning:
        'What remains of sweat, droppings and fertilizer. Well water can hold it too. It feeds algae, and no standard sets a limit for private pools.',
      low: 'Nothing to do.',
      high: 'Keep the sanitizer well in range, and keep garden runoff out of the water. No pool chemical removes it; only fresh water does.',
      testing:
        'Worth testing only when algae keeps coming back. If the kit gives nitrate as nitrogen, multiply by 4.4.',
    },
    turbidity: {
      summary: 'How cloudy the water is',
      meaning:
        'A measure of cloudiness. Dull water is often the first sign of algae, scale or a tired filter.',
      low: 'Clear water is the goal, but it says nothing about germs: keep testing the sanitizer.',
      high: 'Check the sanitizer first, then pH and the calcite index, then the filter. Nobody swims while the floor drain cannot be seen, because a person in trouble could not be seen either.',
      testing:
        'It takes a meter or a photometer. Let bubbles clear from the sample and wipe the tube.',
    },
    csi: {
      summary: 'Will the water etch or scale?',
      meaning:
        'The calcite saturation index says whether the water dissolves calcium or deposits it; zero is neither. It allows for salt, stabilizer and borate, which is why plans use it.',
      low: 'Over months, the water etches plaster, grout and stone. Raise whichever of calcium, alkalinity and pH is lowest in its range. Vinyl, fiberglass and acrylic need nothing.',
      high: 'Scale forms and the water can cloud. Lowering pH is the quickest fix: 0.1 of pH is about 0.1 of the index.',
      testing:
        'Limpid works it out from your latest pH, alkalinity, calcium and temperature. It falls as the water cools, so check it before winter.',
    },
    lsi: {
      summary: 'The traditional balance index',
      meaning:
        'The Langelier saturation index answers the same question as the calcite index, with a simpler formula. Shops and warranties quote it. It ignores salt and borate, so it reads too high in water that has them.',
      low: 'The water can etch plaster and grout. Bring calcium, alkalinity and pH into range. Other surfaces are not harmed.',
      high: 'Scale is likely. Lower pH first, then alkalinity. Where the two indices disagree, trust the calcite index.',
      testing:
        'Limpid works it out from pH, alkalinity, calcium, stabilizer and temperature. It has no value when calcium is zero, or when stabilizer accounts for all of the alkalinity.',
    },
  },
  safety: {
    title: 'Chemical safety',
    summary: 'Read this before your first dose',
    section: {
      preparation: {
        title: 'Before you pour',
        body: 'Read the label: it always wins over this app. Wear goggles and gloves, work outdoors with the wind behind you, and get everyone out of the water. Run the pump. Give each chemical its own clean, dry scoop. To dilute, add the chemical to water, never water to the chemical.',
      },
      mixing: {
        title: 'Never mix',
        body: 'No two chemicals may meet in a bucket, scoop, feeder or skimmer, even as residue. Acid with chlorine or bromine gives off toxic gas. Cal-hypo with trichlor, dichlor or bromine tablets can burn or explode. Keep chlorine away from ammonia, algaecide and oil, and neutralizer away from acid and dry chlorine. Never put chlorine in a biguanide (PHMB) pool.',
      },
      waiting: {
        title: 'Between doses',
        body: 'Let the pump run at least 30 minutes between acid and chlorine or bromine, and 20 minutes between other chemicals; in a spa, always 30, with the cover open. Add calcium on a different day from a pH or alkalinity increaser. Retest before you repeat a dose.',
      },
      draining: {
        title: 'Draining',
        body: 'Groundwater can lift an empty pool, and a liner can pull away. Replace at most a third at a time, or a quarter in fiberglass, with the pump and heater off and never while the ground is wet. Keep the shallow floor well covered.',
      },
      storage: {
        title: 'Storage',
        body: 'Keep chemicals closed in their own containers, somewhere cool, dry and ventilated that children cannot reach. Store acid apart from chlorine, and never put liquids above powders.',
      },
      accident: {
        title: 'In an accident',
        body: 'Skin or eyes: rinse with running water for 15 to 20 minutes. Fumes: get to fresh air. Swallowed: do not make the person vomit. Call 911 or 112 in an emergency, with the container at hand. US poison help: 1-800-222-1222.',
      },
    },
  },
};
