// English, Spanish and French header words, spelled as splitWords returns them. Commas separate
// names, and the order of a name's words does not matter. Exported files use these names, so
// none may be removed.
import type { ColumnRole } from './column';

type Names = Partial<Record<ColumnRole, string>>;

/** Names that keep their meaning beside unknown words, as in "pH (deep end)". */
export const DISTINCTIVE_NAMES: Names = {
  fc: 'fc, fac, free chlorine, free cl, free cl2, freechlorine, cloro libre, chlore libre, cl libre',
  cc: 'combined chlorine, combined cl, combinedchlorine, cloro combinado, chlore combine',
  tc: 'total chlorine, total cl, total cl2, totalchlorine, cloro total, chlore total',
  ph: 'ph',
  ta: 'alkalinity, totalalkalinity, alcalinidad, alcalinite',
  ch: 'calcium hardness, calciumhardness, dureza calcica, dureza calcio, durete calcique',
  cya: 'cya, cyanuric, cyanuricacid, cianurico, isocianurico, cyanurique, isocyanurique',
  tds: 'tds, dissolved solids, solidos disueltos, solides dissous',
  orp: 'orp, redox',
  turbidity: 'turbidity, turbidez, turbiedad, turbidite',
  saturationIndex: 'csi, lsi, langelier, saturation index, indice saturation, indice saturacion',
  date: 'date, fecha, timestamp, datetime',
  note: 'note, notes, comment, comments, remark, remarks, nota, notas, comentario, comentarios, observacion, observaciones, remarque, remarques, commentaire, commentaires, observation, observations',
};

/** Names that count only when every other word of the header is neutral. */
export const EXACT_NAMES: Names = {
  fc: 'free, libre, fcl, f cl, f chlorine, free chlor, free available chlorine, residual chlorine, cloro residual, chlore residuel, chlore disponible, clr, crl, dpd1',
  cc: 'cc, cac, ccl, crc, c cl, combined, combine, combinado, cl comb, comb chlorine, combined available chlorine, cloro combinado residual, chloramine, chloramines, cloraminas',
  tc: 'tc, tcl, t cl, t chlorine, tot cl, tot chlorine, total chlor, total available chlorine, oto, chlorine oto, dpd3',
  bromine: 'br, br2, bromine, total bromine, total br, bromo, bromo total, brome, brome total',
  ph: 'p h, ph phenol red',
  ta: 'ta, tac, alk, alka, t alk, t alka, tot alk, total alk, alkalinity m, total alkalinity, alcal, alcalinidad total, alcalinite totale, titre alcalimetrique complet',
  ch: 'ch, ca, calcium, calc, cal hardness, ca hardness, cal hard, ca hard, calcium hard, calcio, th calcique, durete calcium',
  cya: 'cyanuric acid, isocyanuric acid, acido cianurico, acido isocianurico, acide cyanurique, acide isocyanurique',
  salt: 'salt, salinity, nacl, sal, salinidad, sel, salinite',
  temperature: 'temp, temperature, temperatura, watertemp',
  borate: 'borate, borates, bor, boron, borato, boratos, boro, bore',
  phosphate: 'phosphate, phosphates, phos, po4, fosfato, fosfatos, fosf',
  copper: 'copper, cu, total copper, free copper, cobre, cuivre',
  tds: 'sdt, total dissolved solids, solidos disueltos totales, solides dissous totaux',
  orp: 'rx, oxidation reduction potential, redox potential, potencial redox, potentiel redox',
  nitrate: 'nitrate, nitrates, no3, nitrato, nitratos',
  turbidity: 'turb',
  saturationIndex: 'si, isl',
  backwash: 'backwash, backwashed, backwashed filter, contralavado, retrolavado, contre lavage',
  'clean-filter': 'clean filter, cleaned filter, limpieza filtro, nettoyage filtre',
  vacuum: 'vacuum, vacuumed, aspirado, limpiafondos, aspirateur, aspiration',
  brush: 'brush, brushed, cepillado, brossage',
  skim: 'skim, skimmed, recogehojas, epuisette',
  'empty-baskets': 'empty baskets, emptied baskets, vaciar cestos, vider paniers',
  'top-up-water': 'top up, topped up, rellenado, appoint',
  'open-pool': 'opened, puesta marcha, remise route',
  winterize: 'winterize, winterized, closed, invernaje, hivernage',
  date: 'date time, time stamp, date stamp, last changed, fecha hora, date heure, horodatage, horodateur, marca temporal',
  month: 'month, mes, mois',
  year: 'year, ano, annee',
  time: 'time, time day, hour, hora, heure',
  utcOffset: 'utc offset h, desfase utc h, decalage utc h',
  note: 'memo, obs',
  itemId: 'limpid id',
  entryType: 'type, tipo',
  chemical: 'chemical, producto, produit',
  strength: 'strength percent, riqueza percent, teneur percent',
  amount: 'amount, cantidad, quantite',
  cost: 'cost, coste, cout',
  maintenance: 'maintenance, mantenimiento, entretien',
  replacedPct: 'replaced percent, renovada percent, renouvelee percent',
  unit: 'unit, units, uom, unidad, unidades, unite, unites',
  value:
    'value, result, reading, valor, resultado, lectura, medida, medicion, valeur, resultat, mesure',
  pool: 'pool, pool name, body water, profile, piscina, nombre piscina, alberca, vaso, piscine, nom piscine, bassin, nom bassin',
};

/** Exact names that give way to a more specific column: "Total hardness" to "Calcium". */
export const GENERIC_NAMES: Names = {
  fc: 'chlorine, chlor, cl, cl2, cloro, chlore',
  ch: 'th, hard, hardness, total hard, total hardness, dureza, dureza total, durete, durete totale, titre hydrotimetrique',
  cya: 'stabilizer, stabiliser, stab, conditioner, estabilizante, estabilizador, estab, stabilisant, stabilisateur',
  temperature: 't',
  value: 'measurement, level, concentration, state',
  date: 'day, when, at, created, logged, recorded, dia, jour',
  pool: 'site, site name, location, facility, customer, customer name, client, cliente, instalacion',
};

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

/** Words that tell a row's tests apart, in the order in which those tests are taken. */
const PERIOD_NAMES = [
  'am morning opening before manana apertura antes matin ouverture avant',
  'noon midday mediodia midi',
  'pm afternoon tarde after despues apres',
  'evening night closing noche cierre soir fermeture',
];

export const PERIOD_WORDS = PERIOD_NAMES.map(createWordSet);

/** Words that do not change what a column holds. */
export const NEUTRAL_WORDS = createWordSet(`water pool spa test tested sample level levels value
  values reading readings result results measured measurement concentration actual current taken
  local avg average strip kit meter probe sensor dpd fas pl lr hr hh mm ss utc degrees
  ${PERIOD_NAMES.join(' ')} of the in on
  and as at deg caco3 agua piscina nivel valor lectura medida medido medicion resultado analisis
  muestra de del la el en y eau piscine bassin taux valeur mesure mesuree releve
  resultat analyse du d l le et`);

/** Words that mark a target, a dose, equipment, or something other than the pool's own water. */
export const NON_READING_WORDS = createWordSet(`target targets goal ideal desired recommended
  expected predicted forecast range limit min max minimum maximum low high lower upper set setpoint
  setting threshold alarm status ok delta change diff difference deviation loss demand ratio factor
  offset adjusted adj adjustment corrected correction carbonate previous prev last next due add
  added addition additions dose dosed dosage dosing amount amt qty quantity needed need required
  used usage up down plus minus raise increase decrease increaser decreaser reducer remover shock
  slam liquid granules tab tabs tablet tablets puck pucks bag bags cup cups tsp tbsp scoops feed
  feeder output pump tank stock calibration cost price air ambient outside outdoor weather fill tap
  source objetivo deseado recomendado consigna rango minimo maximo estado anadido anadida anadir
  agregado dosis cantidad mas menos reductor minorador incrementador elevador choque liquido
  pastillas aire ambiente exterior red llenado proxima proximo cible objectif ideale souhaite
  recommande consigne plage mini maxi ecart etat ajout ajouts ajoute ajoutee ajoutes ajouter apport
  quantite qte moins correcteur choc liquide galet galets pastilles ambiante ext exterieur
  exterieure robinet prochain prochaine`);

/** French headers, whose alkalinity and hardness may be in French degrees without saying so. */
export const FRENCH_HARDNESS_WORDS = createWordSet('tac th alcalinite durete titre');
