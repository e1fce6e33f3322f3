import type { guide as english } from '../en/guide';

export const guide: typeof english = {
  tracked: 'Vos mesures',
  untracked: 'Autres mesures',
  target: 'Votre cible\u00a0: {{range}}, idéal {{ideal}}',
  heading: {
    meaning: 'Définition',
    low: 'Valeur basse',
    high: 'Valeur élevée',
    testing: 'Bien mesurer',
  },
  rate: {
    up: 'Ici, comptez {{amount}} pour {{change}} de plus.',
    down: 'Ici, comptez {{amount}} pour {{change}} de moins.',
  },
  calculate: 'Calculer une dose',
  article: {
    fc: {
      summary: 'Détruit microbes et algues',
      meaning:
        'C’est le chlore encore disponible contre les microbes et les algues. Le soleil et les baigneurs en consomment chaque jour. Le stabilisant en garde l’essentiel en réserve\u00a0: plus il y a de stabilisant, plus il faut de chlore libre.',
      low: 'Les microbes survivent et les algues peuvent s’installer en un jour ou deux, même dans une eau claire. Remontez-le aujourd’hui, avant tout le reste. Le chlore liquide ne laisse que du sel\u00a0; les galets et le chlore choc stabilisé ajoutent du stabilisant, l’hypochlorite de calcium du calcium.',
      high: 'Il peut irriter la peau et les yeux, et décolorer liner et couverture. N’ajoutez plus de chlore et découvrez le bassin\u00a0: le soleil le fait baisser, en général en un jour ou deux. Réservez le neutralisant aux urgences, car tout excès détruit la dose suivante.',
      testing:
        'Mesurez au moins deux fois par semaine, à profondeur de coude et loin d’un refoulement. Un taux très élevé décolore bandelettes et pastilles DPD, qui semblent indiquer zéro. Une trousse FAS-DPD lit jusqu’à environ 50\u00a0ppm.',
    },
    bromine: {
      summary: 'Le désinfectant de l’eau chaude',
      meaning:
        'Ce désinfectant convient à l’eau chaude et couverte. Le brome consommé devient du bromure, qu’un oxydant (chlore ou choc sans chlore) retransforme en brome. À chaque remplissage, constituez cette réserve avec du bromure de sodium, qui seul ne change pas la mesure.',
      low: 'Dans l’eau chaude, les bactéries se multiplient en quelques heures. Ajoutez des granulés aujourd’hui et attendez son retour dans la cible pour vous baigner. Les pastilles en diffuseur maintiennent le taux, mais fondent trop lentement pour le corriger.',
      high: 'Il irrite la peau et les poumons et use la couverture. Retirez le diffuseur, découvrez et faites tourner les jets. Renouveler un peu d’eau ou ajouter du neutralisant va plus vite.',
      testing:
        'Mesurez avant chaque bain. Avec une échelle chlore, multipliez le chlore total par 2,25. Le stabilisant ne protège pas le brome, et seule une vidange permet de revenir au chlore.',
    },
    ph: {
      summary: 'L’acidité de l’eau',
      meaning:
        'Il indique si l’eau est acide ou basique. Il monte seul quand le gaz carbonique s’échappe, plus vite avec des jets, une cascade ou un électrolyseur. Aucune dose fixe ne convient\u00a0: alcalinité, stabilisant et borates freinent la variation, et le calculateur en tient compte.',
      low: 'L’eau pique les yeux, ronge réchauffeurs et enduits et plisse le liner. Le pH plus le remonte aussitôt et ajoute de l’alcalinité. Si le TAC est déjà élevé, aérez plutôt\u00a0: orientez les buses vers le haut ou lancez les jets.',
      high: 'Le calcaire se dépose ou trouble l’eau, les métaux tachent et le chlore agit moins vite. Tout acide le fait baisser et réduit un peu l’alcalinité. S’il remonte en quelques jours, baissez le TAC.',
      testing:
        'Mesurez-le en même temps que le désinfectant. Au-delà de 10\u00a0ppm de chlore libre, l’analyse surestime le pH\u00a0: n’ajoutez pas d’acide sur cette base. En bout d’échelle, la vraie valeur peut être au-delà.',
    },
    ta: {
      summary: 'Stabilise le pH',
      meaning:
        'L’alcalinité (TAC) mesure la capacité de l’eau à absorber un acide, surtout grâce au bicarbonate. Il évite les sauts de pH, mais le tire aussi vers le haut. Les désinfectants acides, comme les galets, le consomment.',
      low: 'Une petite dose fait beaucoup varier le pH, et les galets peuvent le faire chuter au point d’abîmer le matériel. Le bicarbonate remonte le TAC presque sans toucher au pH. Corrigez-le d’abord, puis revérifiez le pH.',
      high: 'Le pH remonte sans cesse et le tartre menace, mais ce n’est jamais urgent. Procédez par étapes\u00a0: de l’acide jusqu’à pH 7,0, une aération jusqu’à environ 7,6, puis recommencez. Ne versez jamais le total d’un coup.',
      testing:
        'Mesurez chaque semaine et saisissez le résultat tel quel\u00a0: Limpid tient compte de la part due au stabilisant et aux borates. 1\u00a0°f vaut 10\u00a0ppm.',
    },
    ch: {
      summary: 'Protège les enduits, ou entartre',
      meaning:
        'C’est le calcium dissous dans l’eau. Enduits et joints en ont besoin\u00a0; liner et acrylique, très peu. L’évaporation, une eau d’appoint dure et l’hypochlorite de calcium la font monter.',
      low: 'L’eau prend son calcium aux enduits et aux joints, et un spa mousse. Ajoutez du chlorure de calcium, un autre jour que le pH plus ou le bicarbonate, sinon l’eau se trouble.',
      high: 'Le tartre se dépose, d’abord dans le réchauffeur et la cellule. Seule une eau plus douce la fait baisser. À défaut, gardez le pH et le TAC en bas de leur plage.',
      testing:
        'Mesurez chaque mois. Les bandelettes donnent le TH total, magnésium compris\u00a0: le calcium en représente souvent 70 à 85\u00a0%.',
    },
    cya: {
      summary: 'Protège le chlore du soleil',
      meaning:
        'L’acide cyanurique protège le chlore du soleil, mais le ralentit aussi. C’est pourquoi votre cible de chlore le suit. Pour 10\u00a0ppm de chlore, les galets en ajoutent 6\u00a0ppm et le chlore choc stabilisé 9\u00a0ppm.',
      low: 'Dehors, le soleil peut détruire presque tout le chlore en quelques heures. Les granulés mettent jusqu’à une semaine à apparaître à l’analyse\u00a0: attendez avant d’en rajouter.',
      high: 'Les algues poussent malgré un taux de chlore qui semble normal. Le stabilisant ne se dégrade presque pas\u00a0: renouvelez une partie de l’eau et passez à un chlore non stabilisé.',
      testing:
        'Mesurez chaque mois, en plein jour. La mesure n’est précise qu’à 15\u00a0ppm près. Au-delà de 100\u00a0ppm, mélangez l’échantillon à parts égales avec de l’eau du robinet et doublez le résultat.',
    },
    salt: {
      summary: 'La matière première de l’électrolyseur',
      meaning:
        'L’électrolyseur transforme le sel en chlore, qui redevient du sel une fois consommé. Le sel ne part qu’avec l’eau\u00a0: contre-lavage, éclaboussures, trop-plein. Même sans cellule, le chlore et l’acide en apportent.',
      low: 'La cellule produit moins de chlore, ou s’arrête. Ajoutez l’essentiel du sel, laissez brasser un jour, puis mesurez avant de compléter. La plage à suivre est celle de la notice.',
      high: 'Le métal et la pierre tendre se corrodent plus vite, et certaines cellules se coupent. Seul un renouvellement d’eau le fait baisser.',
      testing:
        'Mesurez toujours avant d’ajouter. L’affichage de l’électrolyseur peut se tromper nettement, surtout en eau froide ou si la cellule est entartrée.',
    },
    temperature: {
      summary: 'Joue sur le chlore et le tartre',
      meaning:
        'L’eau chaude consomme plus vite le désinfectant et entartre davantage. Limpid a besoin de la température pour les deux indices de saturation.',
      low: 'L’eau froide attaque davantage les enduits\u00a0: en hiver, laissez le pH en haut de sa plage. Beaucoup d’électrolyseurs s’arrêtent au froid\u00a0: chlorez à la main.',
      high: 'Algues et bactéries se développent plus vite\u00a0: mesurez plus souvent. Personne ne doit se baigner au-delà de {{maxTemperature}}.',
      testing: 'Mesurez à profondeur de coude, loin du refoulement du réchauffeur.',
    },
    cc: {
      summary: 'La cause de l’«\u00a0odeur de chlore\u00a0»',
      meaning:
        'C’est du chlore qui a réagi avec la sueur et d’autres déchets sans finir de les détruire. Ces chloramines causent l’odeur et les yeux rouges qu’on attribue à un excès de chlore.',
      low: 'Zéro est idéal\u00a0: le chlore suffit à la tâche.',
      high: 'Quelque chose consomme votre chlore. Gardez le chlore libre dans sa plage et découvrez le bassin. Si le chlore combiné reste élevé le lendemain, lancez un rattrapage.',
      testing:
        'Saisissez-le, ou saisissez le chlore libre et le total\u00a0: Limpid calcule la différence. Le choc sans chlore passe pour du chlore combiné pendant un jour ou deux.',
    },
    tc: {
      summary: 'Chlore libre plus combiné',
      meaning:
        'C’est la somme du chlore libre et du chlore combiné. Dans une eau saine, il égale le chlore libre. Les doses se calculent toujours sur le chlore libre.',
      low: 'Le chlore libre est bas lui aussi, car il ne dépasse jamais le total. Mesurez-le et remontez-le aujourd’hui.',
      high: 'Comparez-le au chlore libre. S’ils sont égaux, il y a simplement trop de chlore. Un écart de plus de 0,5\u00a0ppm est du chlore combiné, qui demande plus de chlore, pas moins.',
      testing:
        'Les réactifs jaunes (OTO) ne donnent que le chlore total. Un total inférieur au libre est une erreur de mesure\u00a0: refaites les deux.',
    },
    borate: {
      summary: 'Un second tampon de pH, facultatif',
      meaning:
        'Ce tampon facultatif freine la montée du pH, ce qui aide avec un électrolyseur ou un spa. On ajoute de l’acide moins souvent, mais davantage à la fois\u00a0: 50\u00a0ppm doublent à peu près chaque dose.',
      low: 'Aucun danger\u00a0: seul l’effet tampon disparaît. L’acide borique est le plus simple. Le borax fait fortement monter le pH\u00a0: on l’ajoute par petites doses, chacune suivie d’acide.',
      high: 'En avaler régulièrement est nocif\u00a0: empêchez les animaux de boire l’eau. Seul un renouvellement les fait baisser. L’UE classe les borates comme toxiques pour la reproduction et en restreint la vente.',
      testing:
        'Mesurez tous les deux mois, en ppm de bore comme sur les bandelettes. Un résultat exprimé en acide borique est 5,7 fois plus grand.',
    },
    phosphate: {
      summary: 'La nourriture des algues',
      meaning:
        'Ce nutriment des algues vient des feuilles, des engrais, de l’eau du robinet et de certains détachants. Avec assez de désinfectant, les algues ne peuvent pas en profiter.',
      low: 'Rien à faire. Un taux bas ne remplace pas le désinfectant.',
      high: 'Les algues prolifèrent plus vite au moindre manque de désinfectant. L’anti-phosphates est facultatif\u00a0: éliminez d’abord les algues, comptez jusqu’à trois jours d’eau trouble, puis nettoyez le filtre. Les marques diffèrent beaucoup\u00a0: saisissez le dosage de l’étiquette.',
      testing:
        'Mesurez en eau claire, sous 5\u00a0ppm de chlore libre. Vérifiez l’unité de la trousse\u00a0: 1\u00a0ppm vaut 1\u00a0000\u00a0ppb.',
    },
    copper: {
      summary: 'Freine les algues, mais tache',
      meaning:
        'Il vient des ioniseurs, de certains anti-algues et galets multiactions, ou d’un réchauffeur qui se corrode. Il freine les algues mais tue trop lentement les microbes\u00a0: une eau ionisée a toujours besoin de chlore.',
      low: 'Avec un ioniseur, augmentez un peu sa production et vérifiez les électrodes. Sinon, zéro est idéal.',
      high: 'Il tache les parois et verdit les cheveux clairs, surtout après un choc ou à pH élevé. Coupez la source et renouvelez une partie de l’eau. Si vous n’en ajoutez pas, un pH bas ronge peut-être le réchauffeur.',
      testing: 'Mesurez chaque semaine avec un ioniseur, sinon quand des taches apparaissent.',
    },
    tds: {
      summary: 'Tout ce qui est dissous dans l’eau',
      meaning:
        'Le TDS additionne le sel, le calcium et tout le reste. Chaque produit et chaque baigneur l’augmentent\u00a0: il donne une idée de l’âge de l’eau.',
      low: 'Sans conséquence en soi. Dans un bassin au sel, mesurez le sel.',
      high: 'Cherchez ce qui le compose\u00a0: sel, calcium et stabilisant ont chacun leur analyse. Un spa à 1\u00a0500\u00a0ppm au-dessus de son eau neuve est à vidanger.',
      testing:
        'Réglez l’appareil en ppm, pas en µS/cm. Sans mesure de sel, Limpid l’estime à partir du TDS.',
    },
    orp: {
      summary: 'Le désinfectant vu par une sonde',
      meaning:
        'Il indique le pouvoir oxydant de l’eau. Les régulateurs automatiques s’en servent, mais il varie avec le pH, le stabilisant et le soleil\u00a0: Limpid n’en tire jamais de dose.',
      low: 'Mesurez le désinfectant et le pH avec une trousse, et corrigez-les. S’ils sont corrects, pensez à un excès de stabilisant ou à une sonde encrassée.',
      high: 'Le désinfectant est peut-être élevé, ou le pH bas. Le choc sans chlore le fait aussi monter un moment.',
      testing:
        'Relevez-le à heure fixe, après quelques minutes de stabilisation. Fiez-vous à la tendance plus qu’à la valeur.',
    },
    nitrate: {
      summary: 'Un autre aliment des algues',
      meaning:
        'C’est ce qui reste de la sueur, des fientes et des engrais. L’eau de puits peut aussi en contenir. Ils nourrissent les algues, et aucune norme ne les limite en piscine privée.',
      low: 'Rien à faire.',
      high: 'Gardez le désinfectant bien dans sa plage et évitez le ruissellement du jardin. Aucun produit de piscine ne les élimine, seule l’eau neuve.',
      testing:
        'À mesurer seulement si les algues reviennent sans cesse. Si la trousse les exprime en azote, multipliez par 4,4.',
    },
    turbidity: {
      summary: 'Le trouble de l’eau',
      meaning:
        'Elle mesure le trouble. Une eau terne est souvent le premier signe d’algues, de calcaire ou d’un filtre fatigué.',
      low: 'C’est le but, mais une eau claire ne dit rien des microbes\u00a0: continuez à mesurer le désinfectant.',
      high: 'Vérifiez le désinfectant, puis le pH et l’indice de calcite, puis le filtre. Pas de baignade si la bonde de fond est invisible\u00a0: une personne en difficulté le serait aussi.',
      testing:
        'Il faut un turbidimètre ou un photomètre. Laissez partir les bulles et essuyez le tube.',
    },
    csi: {
      summary: 'Eau agressive ou entartrante\u00a0?',
      meaning:
        'L’indice de saturation en calcite dit si l’eau dissout le calcaire ou le dépose\u00a0; zéro est l’équilibre. Il tient compte du sel, du stabilisant et des borates, d’où son emploi dans les plans.',
      low: 'Au fil des mois, l’eau ronge enduits, joints et pierre. Montez la dureté, le TAC ou le pH, selon le plus bas dans sa plage. Liner, polyester et acrylique ne demandent rien.',
      high: 'Le tartre se dépose et l’eau peut se troubler. Le plus rapide est de baisser le pH\u00a0: 0,1 de pH vaut environ 0,1 d’indice.',
      testing:
        'Limpid le calcule à partir de vos derniers pH, TAC, dureté et température. Il baisse quand l’eau refroidit\u00a0: vérifiez-le avant l’hiver.',
    },
    lsi: {
      summary: 'L’indice d’équilibre traditionnel',
      meaning:
        'L’indice de Langelier répond à la même question que celui de calcite, avec une formule plus simple. Piscinistes et garanties s’y réfèrent. Il ignore le sel et les borates\u00a0: il est donc trop élevé dans une eau qui en contient.',
      low: 'L’eau peut ronger enduits et joints. Ramenez dureté, TAC et pH dans leur plage. Les autres revêtements ne craignent rien.',
      high: 'Le tartre est probable. Baissez le pH, puis le TAC. Si les deux indices divergent, fiez-vous à celui de calcite.',
      testing:
        'Limpid le calcule à partir du pH, du TAC, de la dureté, du stabilisant et de la température. Il n’existe pas si la dureté est nulle ou si tout le TAC vient du stabilisant.',
    },
  },
  safety: {
    title: 'Sécurité des produits',
    summary: 'À lire avant votre première dose',
    section: {
      preparation: {
        title: 'Avant de verser',
        body: 'Lisez l’étiquette\u00a0: elle prime toujours sur l’application. Portez lunettes et gants, travaillez dehors, dos au vent, sans personne dans l’eau. Mettez la filtration en marche. Gardez une dosette propre et sèche par produit. Pour diluer, versez le produit dans l’eau, jamais l’inverse.',
      },
      mixing: {
        title: 'Ne jamais mélanger',
        body: 'Deux produits ne doivent jamais se rencontrer dans un seau, une dosette, un doseur, un diffuseur ou un skimmer, même à l’état de traces. Acide et chlore ou brome dégagent un gaz toxique. L’hypochlorite de calcium peut brûler ou exploser avec du chlore stabilisé ou du brome. Éloignez le chlore de l’ammoniaque, des anti-algues et des huiles, et le neutralisant des acides et du chlore sec. Jamais de chlore dans un bassin au biguanide (PHMB).',
      },
      waiting: {
        title: 'Entre deux produits',
        body: 'Laissez filtrer au moins 30 minutes entre un acide et le chlore ou le brome, et 20 minutes entre les autres produits\u00a0; dans un spa, toujours 30, couverture ouverte. Ajoutez le calcium un autre jour que le pH plus ou le TAC plus. Refaites une analyse avant de répéter une dose.',
      },
      draining: {
        title: 'Vidange',
        body: 'La nappe peut soulever un bassin vide, et un liner peut se décoller. Renouvelez au plus un tiers à la fois, un quart pour une coque, pompe et chauffage coupés, jamais quand le terrain est humide. Gardez le fond du petit bain bien couvert.',
      },
      storage: {
        title: 'Stockage',
        body: 'Gardez les produits fermés dans leur emballage, au frais, au sec, dans un lieu aéré et hors de portée des enfants. Séparez l’acide du chlore, et ne rangez aucun liquide au-dessus des poudres.',
      },
      accident: {
        title: 'En cas d’accident',
        body: 'Peau ou yeux\u00a0: rincez à l’eau courante 15 à 20 minutes. Vapeurs\u00a0: sortez à l’air libre. Ingestion\u00a0: ne faites pas vomir. En urgence, appelez le 112 ou le 911, l’emballage à portée de main. Centres antipoison en France\u00a0: 01 45 42 59 59.',
      },
    },
  },
};
