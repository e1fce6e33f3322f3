import type { PoolTraits } from '../../chemistry/poolTraits';

/** Only a SLAM is guided round by round: its levels and exit tests are defined for chlorine. */
export function getCleanupMethod({
  kind,
  sanitizer,
}: PoolTraits): 'slam' | 'refill' | 'bromineShock' {
  if (kind === 'spa') return 'refill';
  return sanitizer === 'bromine' ? 'bromineShock' : 'slam';
}
