import type { pools as english } from '../en/pools';

export const pools: typeof english = {
  newTitle: 'Nouveau bassin',
  editTitle: { pool: 'Fiche du bassin', spa: 'Fiche du spa' },
  name: 'Nom',
  namePlaceholder: 'Par exemple, Jardin',
  kindLabel: 'Type',
  kind: {
    pool: 'Piscine',
    spa: 'Spa',
  },
  volume: 'Volume',
  volumeHint: 'Toutes les doses en dépendent.',
  calculateVolume: 'Calculer le volume',
  unlikelyVolume: {
    title: 'Vérifiez le volume',
    pool: '{{volume}}, c’est inhabituel pour une piscine, et toutes les doses en dépendent.',
    spa: '{{volume}}, c’est inhabituel pour un spa, et toutes les doses en dépendent.',
    change: 'Corriger',
  },
  linerLabel: 'Revêtement',
  liner: {
    plaster: 'Enduit, carrelage',
    vinyl: 'Liner',
    fiberglass: 'Coque polyester',
    other: 'Autre',
  },
  spaShell: 'Acrylique ou autre',
  sanitizerLabel: 'Désinfectant',
  sanitizer: {
    chlorine: 'Chlore',
    salt: 'Électrolyse au sel',
    bromine: 'Brome',
    ionized: 'Ioniseur',
  },
  saltMin: 'Sel minimum',
  saltMax: 'Sel maximum',
  saltHint: 'Reprenez la plage de la notice de l’électrolyseur, souvent 3 à 5\u00a0g/L en Europe.',
  saltOrder: 'Ne doit pas être inférieur au minimum.',
  presetLabel: 'Cibles conseillées',
  preset: {
    standard: 'Standard',
    tablets: 'Galets de chlore',
    indoor: 'Intérieur',
    europe: 'Europe',
  },
  presetDescription: {
    standard: 'Convient à la plupart des bassins de ce type.',
    tablets: 'Plus d’alcalinité, car les galets sont acides.',
    indoor: 'Peu ou pas de stabilisant, faute de soleil.',
    europe: 'Le pH plus bas conseillé par les piscinistes européens.',
  },
  notes: 'Notes',
  delete: {
    button: { pool: 'Supprimer ce bassin', spa: 'Supprimer ce spa' },
    title: 'Supprimer {{name}}\u00a0?',
    message:
      'Ses analyses, ajouts et entretiens seront tous supprimés. Cette action est définitive.',
  },
};
