import type { Notifier } from '../platform/notifier';

export function createDeviceNotifier(): Notifier {
  return {};
}
