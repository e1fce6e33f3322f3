import type { guide as english } from '../en/guide';

export const guide: typeof english = {
  tracked: 'Lo que mides',
  untracked: 'Otros parámetros',
  target: 'Tu objetivo: {{range}}, ideal {{ideal}}',
  heading: {
    meaning: 'Qué es',
    low: 'Si el valor es bajo',
    high: 'Si el valor es alto',
    testing: 'Cómo medirlo',
  },
  rate: {
    up: 'Aquí, con {{amount}} sube {{change}}.',
    down: 'Aquí, con {{amount}} baja {{change}}.',
  },
  calculate: 'Calcular una dosis',
  article: {
    fc: {
      summary: 'Elimina gérmenes y algas',
      meaning:
        'Es el cloro que queda disponible para eliminar gérmenes y algas. El sol y los bañistas gastan una parte cada día. El estabilizante guarda casi todo en reserva: cuanto más estabilizante hay, más cloro libre hace falta.',
      low: 'Los gérmenes sobreviven y las algas pueden instalarse en uno o dos días, aunque el agua siga clara. Súbelo hoy, antes que nada. El cloro líquido solo deja sal; el dicloro y el tricloro añaden estabilizante, y el hipoclorito cálcico añade calcio.',
      high: 'Puede irritar la piel y los ojos y decolorar liners y cubiertas. Deja de añadir cloro y destapa el agua: el sol suele bajarlo en uno o dos días. Usa neutralizador solo si no puedes esperar, porque el exceso destruye la siguiente dosis.',
      testing:
        'Mide al menos dos veces por semana, a un codo de profundidad y lejos de una boquilla. Un cloro muy alto decolora las tiras y el DPD, y parece cero. Un kit de gotas FAS-DPD mide hasta unas 50\u00a0ppm.',
    },
    bromine: {
      summary: 'El desinfectante para agua caliente',
      meaning:
        'Es un desinfectante adecuado para agua caliente y tapada. El bromo gastado se convierte en bromuro, y un oxidante (cloro o choque sin cloro) vuelve a convertir esa reserva en bromo. Tras cada llenado, crea la reserva con bromuro de sodio, que por sí solo no sube la lectura.',
      low: 'En agua caliente las bacterias se multiplican en horas. Añade granulado hoy y no te bañes hasta que vuelva al rango. Las pastillas en un flotador mantienen el nivel entre análisis, pero se disuelven demasiado despacio para corregirlo.',
      high: 'Irrita la piel y los pulmones y envejece la cubierta. Saca el flotador, abre la cubierta y enciende los chorros. Renovar parte del agua o añadir un poco de neutralizador es más rápido.',
      testing:
        'Mide antes de cada baño. Si tu kit solo tiene escala de cloro, multiplica el cloro total por 2,25. El estabilizante no protege el bromo, y para volver al cloro hay que vaciar.',
    },
    ph: {
      summary: 'Si el agua es ácida o básica',
      meaning:
        'Indica si el agua es ácida o básica. Sube solo a medida que se escapa el dióxido de carbono, y más deprisa con chorros, cascadas o clorador salino. No hay una dosis fija: la alcalinidad, el estabilizante y los boratos frenan el cambio, y la calculadora los tiene en cuenta.',
      low: 'El agua pica en los ojos, corroe calentadores, ataca el hormigón y arruga el liner. El carbonato sódico lo sube enseguida y añade alcalinidad. Si la alcalinidad ya es alta, mejor airea: orienta las boquillas hacia arriba o enciende los chorros.',
      high: 'El calcio precipita en forma de cal o turbidez, los metales manchan y el cloro actúa más despacio. Cualquier ácido lo baja y reduce algo la alcalinidad. Si vuelve a subir en pocos días, baja la alcalinidad.',
      testing:
        'Mídelo cada vez que midas el desinfectante. Con más de 10\u00a0ppm de cloro libre la lectura sale falsamente alta: no añadas ácido por ella. En el extremo de la escala, el valor real puede estar más allá.',
    },
    ta: {
      summary: 'Mantiene estable el pH',
      meaning:
        'La alcalinidad total es la capacidad del agua para absorber ácido, y es sobre todo bicarbonato. Evita los saltos de pH, pero también tira de él hacia arriba. Los desinfectantes ácidos, como las pastillas, la van gastando.',
      low: 'Una dosis pequeña mueve mucho el pH, y las pastillas pueden hundirlo hasta dañar los equipos. El bicarbonato sube la alcalinidad casi sin tocar el pH. Corrígela primero y luego revisa el pH.',
      high: 'El pH no deja de subir y se forma cal con más facilidad, pero nunca es urgente. Bájala por tandas: añade ácido hasta pH 7,0, airea hasta volver cerca de 7,6 y repite. Nunca eches el total de una vez.',
      testing:
        'Mídela cada semana. Escribe el resultado tal cual: Limpid descuenta la parte que aportan el estabilizante y los boratos.',
    },
    ch: {
      summary: 'Protege la obra o forma cal',
      meaning:
        'Es el calcio disuelto en el agua. El hormigón y las juntas necesitan bastante; el liner y el acrílico, muy poco. La evaporación, el agua de llenado dura y el hipoclorito cálcico la suben.',
      low: 'El agua roba calcio al hormigón y a las juntas, y un spa hace espuma. Súbela con cloruro de calcio, en un día distinto al del carbonato o el bicarbonato, o el agua se enturbiará.',
      high: 'Se forma cal, primero en el calentador y en la célula. Solo baja renovando con agua más blanda. Si no es posible, mantén el pH y la alcalinidad en la parte baja de su rango.',
      testing:
        'Mídela cada mes. Las tiras dan la dureza total, que incluye el magnesio: el calcio suele ser del 70 al 85\u00a0% de ella.',
    },
    cya: {
      summary: 'Protege el cloro del sol',
      meaning:
        'El ácido isocianúrico protege el cloro del sol, pero también lo frena. Por eso tu objetivo de cloro depende de él. Cada 10\u00a0ppm de cloro añaden 6\u00a0ppm de estabilizante con tricloro y 9\u00a0ppm con dicloro.',
      low: 'Al aire libre, el sol puede destruir casi todo el cloro en unas horas. El granulado tarda hasta una semana en aparecer en el análisis: espera antes de añadir más.',
      high: 'Crecen algas aunque la lectura de cloro parezca normal. El estabilizante apenas se degrada: renueva parte del agua y pasa a un cloro sin estabilizante.',
      testing:
        'Mídelo cada mes, con buena luz natural. El margen de error ronda las 15\u00a0ppm. Por encima de 100\u00a0ppm, mezcla la muestra a partes iguales con agua del grifo y duplica el resultado.',
    },
    salt: {
      summary: 'La materia prima del clorador',
      meaning:
        'El clorador fabrica cloro a partir de la sal, y el cloro gastado vuelve a ser sal. Solo se pierde con el agua: lavados del filtro, salpicaduras y rebose. Las piscinas sin clorador también la acumulan con el cloro y el ácido.',
      low: 'El clorador produce menos cloro o se para. Añade la mayor parte de la sal, deja que se mezcle un día y mide antes de añadir el resto. El rango que vale es el del manual de tu clorador.',
      high: 'El metal y la piedra blanda se corroen antes, y algunos cloradores se apagan. Solo baja renovando agua.',
      testing:
        'Mide siempre antes de añadir. La pantalla del clorador puede desviarse bastante, sobre todo con agua fría o con cal en la célula.',
    },
    temperature: {
      summary: 'Influye en el cloro y en la cal',
      meaning:
        'El agua caliente gasta antes el desinfectante y forma cal con más facilidad. Limpid necesita la temperatura para los dos índices de saturación.',
      low: 'El agua fría ataca más el hormigón y las juntas: en invierno deja el pH en la parte alta de su rango. Muchos cloradores se paran con el frío: añade el cloro a mano.',
      high: 'Las algas y las bacterias crecen más deprisa: mide más a menudo. Nadie debe bañarse a más de {{maxTemperature}}.',
      testing: 'Mídela a un codo de profundidad, lejos de la salida del calentador.',
    },
    cc: {
      summary: 'La causa del «olor a cloro»',
      meaning:
        'Es cloro que ha reaccionado con sudor y otros residuos sin terminar de destruirlos. Causa el olor y los ojos rojos que suelen achacarse al exceso de cloro.',
      low: 'Cero es lo ideal: el cloro da abasto.',
      high: 'Algo está gastando el cloro. Mantén el cloro libre en rango y destapa el agua. Si el combinado sigue alto al día siguiente, empieza una eliminación de algas.',
      testing:
        'Escríbelo directamente, o escribe el cloro libre y el total y Limpid los resta. El choque sin cloro aparece como falso cloro combinado durante uno o dos días.',
    },
    tc: {
      summary: 'Cloro libre más combinado',
      meaning:
        'Es la suma del cloro libre y el combinado. En un agua sana coincide con el cloro libre. Las dosis se calculan siempre con el cloro libre.',
      low: 'El cloro libre también está bajo, porque no puede superar al total. Mídelo y súbelo hoy.',
      high: 'Compáralo con el cloro libre. Si coinciden, solo sobra cloro. Una diferencia de más de 0,5\u00a0ppm es cloro combinado, que pide más cloro, no menos.',
      testing:
        'Los kits que viran a amarillo (OTO) solo dan el cloro total. Un total menor que el libre es un error de medida: repite los dos.',
    },
    borate: {
      summary: 'Un segundo tampón de pH, opcional',
      meaning:
        'Es un tampón opcional que frena la subida del pH, útil con clorador salino y en spas. Añades ácido con menos frecuencia, pero más cada vez: con 50\u00a0ppm, cada dosis es más o menos el doble.',
      low: 'No pasa nada; solo pierdes el efecto tampón. El ácido bórico es la forma más fácil de subirlos. El bórax sube mucho el pH, así que se añade en partes pequeñas, cada una seguida de ácido.',
      high: 'Tragarlos a menudo es nocivo: no dejes que las mascotas beban el agua. Solo bajan renovando agua. La UE clasifica los boratos como tóxicos para la reproducción y restringe su venta.',
      testing:
        'Mídelos cada dos meses. Escríbelos en ppm de boro, como en las tiras. Un resultado expresado en ácido bórico es 5,7 veces mayor.',
    },
    phosphate: {
      summary: 'Alimento para las algas',
      meaning:
        'Son un nutriente de las algas que llega con las hojas, los abonos, el agua del grifo y algunos antimanchas. Con suficiente desinfectante, las algas no pueden aprovecharlos.',
      low: 'No hay que hacer nada. Tener pocos fosfatos no sustituye al desinfectante.',
      high: 'Las algas brotan antes si falta desinfectante. El antifosfatos es opcional: elimina primero las algas, cuenta con agua turbia hasta tres días y limpia después el filtro. Las marcas varían mucho: indica la dosis de tu etiqueta.',
      testing:
        'Mide con el agua clara y menos de 5\u00a0ppm de cloro libre. Fíjate en la unidad del kit: 1\u00a0ppm son 1000\u00a0ppb.',
    },
    copper: {
      summary: 'Frena las algas, pero mancha',
      meaning:
        'Procede de ionizadores, de algunos antialgas y pastillas multiacción, o de un calentador que se corroe. Frena las algas, pero mata los gérmenes demasiado despacio: el agua ionizada sigue necesitando cloro.',
      low: 'Con ionizador, sube un poco su producción y revisa los electrodos. Sin él, cero es lo ideal.',
      high: 'Mancha las superficies y pone verde el pelo claro, sobre todo tras un choque o con pH alto. Corta la fuente y renueva parte del agua. Si no has añadido cobre, mira si un pH bajo está corroyendo el calentador.',
      testing: 'Mídelo cada semana si tienes ionizador y, si no, cuando aparezcan manchas.',
    },
    tds: {
      summary: 'Todo lo disuelto en el agua',
      meaning:
        'Los sólidos disueltos totales (TDS) suman la sal, el calcio y todo lo demás. Cada producto y cada bañista los aumentan, así que indican a grandes rasgos la edad del agua.',
      low: 'No es un problema en sí. En una piscina de sal, mide la sal.',
      high: 'Averigua de qué se componen: la sal, el calcio y el estabilizante tienen su propio análisis. A un spa con 1500\u00a0ppm más que recién llenado le toca cambiar el agua.',
      testing:
        'Pon el medidor en ppm, no en µS/cm. Si no hay lectura de sal, Limpid la estima a partir de esta.',
    },
    orp: {
      summary: 'El desinfectante, visto por una sonda',
      meaning:
        'Indica con qué fuerza oxida el agua. Los dosificadores automáticos lo usan, pero cambia con el pH, el estabilizante y el sol, así que Limpid nunca calcula dosis con él.',
      low: 'Mide el desinfectante y el pH con un kit y corrígelos. Si ambos están en rango, sospecha de un estabilizante alto o de una sonda sucia.',
      high: 'Puede que el desinfectante esté alto o el pH bajo. El choque sin cloro también lo sube durante un tiempo.',
      testing:
        'Léelo siempre a la misma hora y deja que la sonda se estabilice unos minutos. Fíate más de la tendencia que del valor.',
    },
    nitrate: {
      summary: 'Otro alimento para las algas',
      meaning:
        'Son lo que queda del sudor, los excrementos y los abonos. El agua de pozo también puede traerlos. Alimentan a las algas, y ninguna norma fija un límite para piscinas privadas.',
      low: 'No hay que hacer nada.',
      high: 'Mantén el desinfectante bien dentro de su rango y evita que entre agua del jardín. Ningún producto de piscina los elimina; solo el agua nueva.',
      testing:
        'Solo vale la pena medirlos si las algas vuelven una y otra vez. Si el kit los da como nitrógeno, multiplica por 4,4.',
    },
    turbidity: {
      summary: 'Lo turbia que está el agua',
      meaning:
        'Mide lo turbia que está el agua. Un agua sin brillo suele ser el primer aviso de algas, de cal o de un filtro agotado.',
      low: 'El agua clara es el objetivo, pero no dice nada de los gérmenes: sigue midiendo el desinfectante.',
      high: 'Revisa primero el desinfectante, luego el pH y el índice de calcita, y después el filtro. Nadie debe bañarse si no se ve el sumidero, porque tampoco se vería a una persona en apuros.',
      testing:
        'Hace falta un turbidímetro o un fotómetro. Deja que salgan las burbujas de la muestra y seca el tubo.',
    },
    csi: {
      summary: '¿El agua corroe o incrusta?',
      meaning:
        'El índice de saturación de calcita dice si el agua disuelve el calcio o lo deposita; cero es el equilibrio. Tiene en cuenta la sal, el estabilizante y los boratos, y por eso lo usan los planes.',
      low: 'Con los meses, el agua ataca el hormigón, las juntas y la piedra. Sube la dureza, la alcalinidad o el pH, lo que esté más bajo en su rango. El liner, el poliéster y el acrílico no necesitan nada.',
      high: 'Se forma cal y el agua puede enturbiarse. Lo más rápido es bajar el pH: 0,1 de pH equivale a cerca de 0,1 del índice.',
      testing:
        'Limpid lo calcula con tus últimos valores de pH, alcalinidad, dureza y temperatura. Baja al enfriarse el agua: revísalo antes del invierno.',
    },
    lsi: {
      summary: 'El índice de equilibrio tradicional',
      meaning:
        'El índice de Langelier responde a la misma pregunta que el de calcita con una fórmula más sencilla. Es el que citan las tiendas y las garantías. No cuenta la sal ni los boratos, así que sale demasiado alto si los hay.',
      low: 'El agua puede atacar el hormigón y las juntas. Lleva la dureza, la alcalinidad y el pH a su rango. No daña otros revestimientos.',
      high: 'Es probable que se forme cal. Baja primero el pH y luego la alcalinidad. Si los dos índices no coinciden, fíate del de calcita.',
      testing:
        'Limpid lo calcula con el pH, la alcalinidad, la dureza, el estabilizante y la temperatura. No tiene valor si la dureza es cero o si toda la alcalinidad se debe al estabilizante.',
    },
  },
  safety: {
    title: 'Uso seguro',
    summary: 'Léelo antes de tu primera dosis',
    section: {
      preparation: {
        title: 'Antes de verter',
        body: 'Lee la etiqueta: siempre manda sobre esta aplicación. Ponte gafas y guantes, trabaja al aire libre con el viento a la espalda y saca a todos del agua. Enciende la bomba. Usa una medida distinta, limpia y seca, para cada producto. Para diluir, echa el producto al agua, nunca el agua al producto.',
      },
      mixing: {
        title: 'No mezcles nunca',
        body: 'Dos productos no deben coincidir nunca en un cubo, una medida, un dosificador o un skimmer, ni siquiera sus restos. El ácido con cloro o bromo desprende gas tóxico. El hipoclorito cálcico con tricloro, dicloro o pastillas de bromo puede arder o explotar. Aleja el cloro del amoniaco, el antialgas y el aceite, y el neutralizador del ácido y del cloro seco. No eches cloro en una piscina de biguanida (PHMB).',
      },
      waiting: {
        title: 'Entre productos',
        body: 'Deja la bomba en marcha al menos 30 minutos entre el ácido y el cloro o el bromo, y 20 minutos entre otros productos; en un spa, siempre 30, con la cubierta abierta. Añade el calcio otro día que el incrementador de pH o de alcalinidad. Vuelve a medir antes de repetir una dosis.',
      },
      draining: {
        title: 'Vaciado',
        body: 'El agua del subsuelo puede levantar una piscina vacía, y el liner puede despegarse. Renueva como mucho un tercio cada vez, o un cuarto si es de poliéster, con la bomba y el calentador apagados y nunca con el terreno mojado. Mantén bien cubierta la parte poco profunda.',
      },
      storage: {
        title: 'Almacenamiento',
        body: 'Guarda los productos cerrados en su envase, en un lugar fresco, seco, ventilado y fuera del alcance de los niños. Separa el ácido del cloro y no pongas líquidos encima de los sólidos.',
      },
      accident: {
        title: 'En caso de accidente',
        body: 'Piel u ojos: enjuaga con agua corriente de 15 a 20 minutos. Vapores: sal al aire libre. Ingestión: no provoques el vómito. En una urgencia llama al 112 o al 911, con el envase a mano. Información toxicológica: 91 562 04 20 en España y 1-800-222-1222 en EE. UU.',
      },
    },
  },
};
