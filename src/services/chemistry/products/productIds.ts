/** In display order. Stored in user data: an id must never be renamed or removed. */
export const BUILT_IN_PRODUCT_IDS = [
  'sodium-hypochlorite',
  'calcium-hypochlorite',
  'dichlor',
  'lithium-hypochlorite',
  'trichlor',
  'bromine-blend',
  'bromine-bcdmh',
  'sodium-bromide',
  'non-chlorine-shock',
  'sodium-thiosulfate',
  'hydrochloric-acid',
  'sodium-bisulfate',
  'sulfuric-acid',
  'sodium-bicarbonate',
  'sodium-carbonate',
  'boric-acid',
  'borax-decahydrate',
  'borax-pentahydrate',
  'disodium-octaborate-tetrahydrate',
  'sodium-hydroxide',
  'sodium-hydroxide-liquid',
  'calcium-chloride',
  'calcium-chloride-dihydrate',
  'cyanuric-acid',
  'liquid-stabilizer',
  'salt',
  'phosphate-remover',
] as const;

export type BuiltInProductId = (typeof BUILT_IN_PRODUCT_IDS)[number];

export function isBuiltInProductId(id: string): id is BuiltInProductId {
  return (BUILT_IN_PRODUCT_IDS as readonly string[]).includes(id);
}
