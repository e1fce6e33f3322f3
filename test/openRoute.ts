import { act, screen } from '@testing-library/react-native';

import { DashboardScreen } from '../src/screens/Dashboard/DashboardScreen';
import type { StackParams } from '../src/screens/navigation/routes';

/** Opens a screen of the mounted app without the taps that lead to it. */
export function openRoute<Name extends keyof StackParams>(name: Name, params: StackParams[Name]) {
  const { navigation } = screen.UNSAFE_getByType(DashboardScreen).props;
  return act(async () => navigation.navigate(name, params));
}
