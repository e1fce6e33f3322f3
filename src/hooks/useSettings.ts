import type { Settings } from '../services/logbook/records/settings';
import { useActions } from './useActions';
import { useStoreState } from './useStoreState';
import { useWrite } from './useWrite';

interface SettingsControls {
  settings: Settings;
  updateSettings: (update: Partial<Settings>) => Promise<boolean>;
}

export function useSettings(): SettingsControls {
  const settings = useStoreState((state) => state.settings);
  const actions = useActions();
  const runWrite = useWrite();
  return { settings, updateSettings: (update) => runWrite(() => actions.updateSettings(update)) };
}
