export interface Clock {
  /** Epoch ms. */
  getTime: () => number;
}
