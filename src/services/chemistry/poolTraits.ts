export const POOL_KINDS = ['pool', 'spa'] as const;
export const LINERS = ['plaster', 'vinyl', 'fiberglass', 'other'] as const;
export const SANITIZERS = ['chlorine', 'salt', 'bromine', 'ionized'] as const;

/** Stored in user data: an id must never be renamed or removed. */
export const PRESET_IDS = ['standard', 'tablets', 'indoor', 'europe'] as const;

export type PoolKind = (typeof POOL_KINDS)[number];
export type Liner = (typeof LINERS)[number];
export type Sanitizer = (typeof SANITIZERS)[number];
export type PresetId = (typeof PRESET_IDS)[number];

export const MAX_VOLUME_LITRES = 5_000_000;

/** The fields of a pool that chemistry depends on. */
export interface PoolTraits {
  kind: PoolKind;
  liner: Liner;
  sanitizer: Sanitizer;
  volumeLitres: number;
}
