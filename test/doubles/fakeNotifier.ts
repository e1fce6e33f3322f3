import type { Notifier } from '../../src/services/platform/notifier';

export function createFakeNotifier(): Notifier {
  return {};
}
