/** Phenol red reads falsely high above this FC. */
export const MAX_FC_FOR_PH_TEST = 10;
