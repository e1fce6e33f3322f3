import type { Notifier } from '../../src/services/platform/notifier';

export function createBrowserNotifier(): Notifier {
  return {};
}
