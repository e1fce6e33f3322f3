import { applyEffect } from '../model/applyEffect';
import type { Water } from '../model/water';
import type { Product } from './product';

/** The water after `mgPerL` of pure substance. Added chlorine counts as consumed except in FC. */
export function applyDose(water: Water, product: Product, mgPerL: number): Water {
  return applyEffect(water, product.effect, mgPerL);
}

/** As `applyDose`, but just after mixing, before any added chlorine is consumed. */
export function applyFreshDose(water: Water, product: Product, mgPerL: number): Water {
  return applyEffect(water, product.freshEffect ?? product.effect, mgPerL);
}
