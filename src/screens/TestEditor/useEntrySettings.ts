import { useState } from 'react';

import { useActions } from '../../hooks/useActions';
import { useWrite } from '../../hooks/useWrite';
import type { Pool } from '../../services/logbook/records/pool';
import type { TestEntrySettings } from '../../services/logbook/records/testEntrySettings';

/** A new test uses and updates the pool's method. A stored test opens as numbers. */
export function useEntrySettings(
  pool: Pool,
  isNewTest: boolean,
): [TestEntrySettings, (settings: TestEntrySettings) => void] {
  const actions = useActions();
  const runWrite = useWrite();
  const [settings, setSettings] = useState<TestEntrySettings>(
    isNewTest ? pool.testEntry : { ...pool.testEntry, method: 'number' },
  );

  function changeSettings(testEntry: TestEntrySettings): void {
    setSettings(testEntry);
    if (isNewTest) void runWrite(() => actions.updatePool(pool.id, () => ({ testEntry })));
  }

  return [settings, changeSettings];
}
