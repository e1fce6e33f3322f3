import { useActions } from '../../hooks/useActions';
import { useWrite } from '../../hooks/useWrite';
import type { ReminderSettings } from '../../services/logbook/records/reminderSettings';

type GetUpdate = (settings: ReminderSettings) => Partial<ReminderSettings>;

/** Returns a function that stores a change to the pool's reminders, and resolves to its success. */
export function useUpdateReminders(poolId: string): (getUpdate: GetUpdate) => Promise<boolean> {
  const actions = useActions();
  const runWrite = useWrite();
  return (getUpdate) =>
    runWrite(() =>
      actions.updatePool(poolId, ({ reminders }) => ({
        reminders: { ...reminders, ...getUpdate(reminders) },
      })),
    );
}
