import type { Parameter } from '../parameters';
import { isEnabledByDefault } from './presets';
import type { TargetSettings } from './resolveTargets';

type TargetOverrides = TargetSettings['targetOverrides'];
export type TargetOverride = NonNullable<TargetOverrides[Parameter]>;

/**
 * Merges `update` into the override of `parameter`; `range: undefined` removes the user's range.
 * An `enabled` that equals the default is not stored, so it keeps following the sanitizer.
 */
export function updateTargetOverride(
  { targetOverrides, sanitizer }: Pick<TargetSettings, 'targetOverrides' | 'sanitizer'>,
  parameter: Parameter,
  update: TargetOverride,
): TargetOverrides {
  const { [parameter]: previousOverride, ...otherOverrides } = targetOverrides;
  const override = { ...previousOverride, ...update };
  if (override.enabled === isEnabledByDefault(parameter, sanitizer)) delete override.enabled;
  if (!override.range) delete override.range;
  return Object.keys(override).length > 0
    ? { ...otherOverrides, [parameter]: override }
    : otherOverrides;
}
