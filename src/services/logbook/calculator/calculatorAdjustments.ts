import { CALCULATOR_DIRECTIONS } from '../../chemistry/dosing/adjustments';
import {
  type Direction,
  DIRECTIONS,
  isDerivedParameter,
  type MeasuredParameter,
  type Parameter,
} from '../../chemistry/parameters';
import type { Adjustment } from '../../chemistry/products/product';
import { getSanitizerParameter, isAdvisedParameter } from '../../chemistry/targets/presets';
import type { ProductCatalog } from '../products/productCatalog';
import { listProductsFor } from '../products/productSelection';
import type { WaterAssessment } from '../water/assessWater';
import { getCurrentValue } from '../water/parameterStates';

/** The directions that the calculator offers for `parameter`, custom chemicals' included. */
export function listCalculatorDirections(
  catalog: ProductCatalog,
  parameter: MeasuredParameter,
): readonly Direction[] {
  if (!isAdvisedParameter(parameter, catalog.pool.sanitizer)) return [];
  return (
    CALCULATOR_DIRECTIONS[parameter] ??
    DIRECTIONS.filter((direction) => listProductsFor(catalog, { parameter, direction }).length > 0)
  );
}

/** `requested` if it is offered, else the most urgent correction, else a sanitizer top-up. */
export function getInitialAdjustment(
  catalog: ProductCatalog,
  { guidance, states }: WaterAssessment,
  requested: Partial<Adjustment>,
): Adjustment {
  const isOffered = (candidate: Parameter | undefined): candidate is MeasuredParameter =>
    candidate !== undefined &&
    !isDerivedParameter(candidate) &&
    listCalculatorDirections(catalog, candidate).length > 0;
  const urgentParameters = guidance
    .filter(({ category }) => category === 'action')
    .map((item) => item.parameter);
  const candidates = requested.parameter ? [requested.parameter] : urgentParameters;
  const parameter = candidates.find(isOffered) ?? getSanitizerParameter(catalog.pool.sanitizer);

  const neededDirection = getCurrentValue(states[parameter])?.status === 'high' ? 'down' : 'up';
  const direction =
    (parameter === requested.parameter ? requested.direction : undefined) ?? neededDirection;
  const directions = listCalculatorDirections(catalog, parameter);
  return {
    parameter,
    direction: directions.includes(direction) ? direction : (directions[0] ?? direction),
  };
}
