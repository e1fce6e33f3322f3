/** Phenol red reads falsely high above this FC. */
export const MAX_FC_FOR_PH_TEST = 10;

export const MAX_SANITIZER_FOR_PH_TEST = { fc: MAX_FC_FOR_PH_TEST, bromine: 20 };
