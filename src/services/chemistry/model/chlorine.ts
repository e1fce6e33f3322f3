import { CYANURATE_CONSTANTS } from './constants';
import type { Solution } from './solution';

const MAX_ITERATIONS = 50;
const RELATIVE_TOLERANCE = 1e-10;

const {
  firstDissociation,
  secondDissociation,
  firstChlorination,
  secondChlorination,
  monochloroFirstDissociation,
  monochloroSecondDissociation,
  dichloroDissociation,
} = CYANURATE_CONSTANTS;

interface ChlorineSpeciation {
  /** mol/L. */
  hypochlorousAcid: number;
  /** eq/L, from hypochlorite and every cyanurate species. */
  alkalinity: number;
}

/** Solves the coupled chlorine and cyanurate mass balances by Newton's method on HOCl. */
export function speciateChlorine(solution: Solution, hydrogen: number): ChlorineSpeciation {
  const { constants, gamma0, gamma1, gamma2 } = solution;
  const { freeChlorine, cyanurate } = solution.totals;
  const protonation = (gamma1 * hydrogen) / gamma0;
  const deprotonation = gamma1 / (gamma2 * hydrogen);
  const hypochlorite = constants.hypochlorousAcid / protonation;

  // sumN and chargeN cover the cyanurates with N chlorine atoms, per [H2Cy-] × [HOCl]^N.
  const monoanion1 = firstChlorination * gamma0;
  const dianion0 = secondDissociation * deprotonation;
  const dianion1 = monochloroSecondDissociation * deprotonation;
  const charge0 = 1 + 2 * dianion0;
  const charge1 = monoanion1 * (1 + 2 * dianion1);
  const charge2 = monoanion1 * secondChlorination * gamma0;
  const sum0 = 1 + protonation / firstDissociation + dianion0;
  const sum1 = monoanion1 * (1 + protonation / monochloroFirstDissociation + dianion1);
  const sum2 = charge2 * (1 + protonation / dichloroDissociation);

  let hocl = 0;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration += 1) {
    const sum = sum0 + hocl * (sum1 + hocl * sum2);
    const sumSlope = sum1 + 2 * hocl * sum2;
    const boundRatio = (hocl * sumSlope) / sum;
    const boundSlope = (sum1 + 4 * hocl * sum2 - boundRatio * sumSlope) / sum;
    const residual = freeChlorine - hocl * (1 + hypochlorite) - cyanurate * boundRatio;
    const step = residual / (1 + hypochlorite + cyanurate * boundSlope);
    hocl += step;
    // Convergence is quadratic, so the remaining relative error is the square of the last step.
    if (step * step <= RELATIVE_TOLERANCE * hocl * hocl) break;
  }

  const meanCharge =
    (charge0 + hocl * (charge1 + hocl * charge2)) / (sum0 + hocl * (sum1 + hocl * sum2));
  return { hypochlorousAcid: hocl, alkalinity: hocl * hypochlorite + cyanurate * meanCharge };
}
