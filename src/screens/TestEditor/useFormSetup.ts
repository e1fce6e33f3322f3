import { useState } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import type { WaterTest } from '../../services/logbook/records/entries';
import type { Pool } from '../../services/logbook/records/pool';
import type { StackParams } from '../navigation/routes';
import { restoreDraft } from './draft';
import {
  getInitialValues,
  listEnabledParameters,
  listFilledParameters,
  sortParameters,
  type TestFormValues,
} from './testForm';

export interface FormSetup {
  /** The stored test that is being edited. */
  test: WaterTest | undefined;
  values: TestFormValues;
  parameters: MeasuredParameter[];
  initialParameter: MeasuredParameter | null;
  /** True when the route asks for certain readings only. */
  isLimited: boolean;
  /** 'unused' leaves the pool's draft untouched. */
  draftStatus: 'unused' | 'new' | 'restored';
}

/** The form's initial state. It is read once, so later writes do not reset the form. */
export function useFormSetup(
  pool: Pool,
  { testId, parameters: requestedParameters, initialParameter }: StackParams['TestEditor'],
): FormSetup {
  const format = useFormat();
  const { store, clock } = useServices();

  function readSetup(): FormSetup {
    const { logs, deviceState } = store.getState();
    const test = testId ? logs[pool.id]?.tests.findLast(({ id }) => id === testId) : undefined;
    const draft = deviceState.testDrafts[pool.id];

    function createSetup(
      draftStatus: FormSetup['draftStatus'],
      values = getInitialValues(pool.id, test, format),
    ): FormSetup {
      const parameters = sortParameters([
        ...(requestedParameters ?? listEnabledParameters(pool)),
        ...listFilledParameters(values.readings),
      ]);
      return {
        test,
        values,
        parameters,
        initialParameter: initialParameter ?? parameters[0] ?? null,
        isLimited: requestedParameters !== undefined,
        draftStatus,
      };
    }

    if (test) return createSetup('unused');
    if (!draft) return createSetup('new');
    const restored = createSetup('restored', restoreDraft(draft, clock.getTime(), format));
    const exceedsRequest =
      requestedParameters && restored.parameters.length > requestedParameters.length;
    return exceedsRequest ? createSetup('unused') : restored;
  }

  const [setup] = useState(readSetup);
  return setup;
}
