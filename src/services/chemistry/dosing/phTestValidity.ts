export const MAX_FC_FOR_PH_TEST = 10;

/** Phenol red reads falsely high when FC is above `MAX_FC_FOR_PH_TEST`. */
export function isPhTestValid(fc: number | undefined): boolean {
  return fc === undefined || fc <= MAX_FC_FOR_PH_TEST;
}
