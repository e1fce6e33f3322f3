import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { DeferredMount } from '../../../components/Deferred';
import { KEYBOARD_BOTTOM_OFFSET } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { EntryFields } from '../../components/form/EntryFields';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { usePool, usePoolLog, usePools } from '../../hooks/usePools';
import { MEASURED_PARAMETERS } from '../../services/chemistry/parameters';
import { getReadingsAsOf, getReadingValues } from '../../services/logbook/water/timeline';
import type { StackScreenProps } from '../navigation/routes';
import { AddReadingButton } from './AddReadingButton';
import { DraftNotice } from './DraftNotice';
import { findReadingWarning, type ReadingWarning } from './readingFeedback';
import { ReadingKeypad } from './ReadingKeypad';
import { ReadingRows } from './ReadingRows';
import { createTestFormSchema, getInitialValues } from './testForm';
import { UnlikelyReadingSheet } from './UnlikelyReadingSheet';
import { useFormSetup } from './useFormSetup';
import { useReadingEditor } from './useReadingEditor';
import { useRowScrolling } from './useRowScrolling';
import { useTestExit } from './useTestExit';

export function TestEditorScreen({ navigation, route }: StackScreenProps<'TestEditor'>): ReactNode {
  const format = useFormat();
  const { t } = format;
  const pools = usePools();
  const pool = usePool(route.params.poolId);
  // Saving changes both, and rendering the rows again would delay the dashboard.
  const log = useDeferredValue(usePoolLog(pool.id));
  const now = useDeferredValue(useNow());
  const setup = useFormSetup(pool, route.params);
  const { test } = setup;
  const previousTime = test ? test.at - 1 : now;
  const previousReadings = useMemo(() => getReadingsAsOf(log, previousTime), [log, previousTime]);

  const [isRestored, setIsRestored] = useState(setup.draftStatus === 'restored');
  const [warning, setWarning] = useState<ReadingWarning>();
  const schema = useMemo(() => createTestFormSchema(setup.parameters, format), [format, setup]);
  const form = useForm({
    defaultValues: setup.values,
    shouldFocusError: false,
    resolver: zodResolver(schema),
  });
  const editor = useReadingEditor(form, setup, pool);
  const isKeypadOpen = useStore(editor.store, (state) => state.activeParameter !== null);
  const exit = useTestExit(navigation, form, setup, isRestored);
  const { scrollViewProps, revealRow } = useRowScrolling();

  const submitForm = form.handleSubmit(
    async (values) => {
      const previousValues = getReadingValues(previousReadings);
      const nextWarning = findReadingWarning(values.readings, previousValues, format);
      setWarning(nextWarning);
      if (!nextWarning) await exit.saveTest(values);
    },
    ({ readings }) => {
      editor.activateRow(MEASURED_PARAMETERS.find((key) => readings?.[key]) ?? null);
      // The invalid row may already be active, and scrolled out of view.
      revealRow();
    },
  );

  function resetForm(): void {
    form.reset(getInitialValues(pool.id, undefined, format));
    setIsRestored(false);
    editor.activateRow(setup.parameters[0] ?? null);
  }

  return (
    <StackScreen
      title={test ? t('testEditor.editTitle') : t('common.newTest')}
      pool={pool}
      layout="fixed"
      onClose={navigation.goBack}
      footer={
        !isKeypadOpen && (
          <Button
            variant="action"
            label={t('common.save')}
            isBusy={exit.isSaving}
            onPress={submitForm}
          />
        )
      }
      keypad={isKeypadOpen && <ReadingKeypad editor={editor} onSave={submitForm} />}
    >
      <KeyboardAwareScrollView
        {...scrollViewProps}
        enabled={!isKeypadOpen}
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
      >
        {isRestored && <DraftNotice control={form.control} onStartOver={resetForm} />}
        <ReadingRows
          editor={editor}
          pool={pool}
          now={now}
          testTime={test?.at ?? now}
          previousReadings={previousReadings}
          onActiveLayout={revealRow}
        />
        <DeferredMount>
          <Stack gap="lg" padding="lg">
            {!setup.isLimited && <AddReadingButton editor={editor} />}
            <EntryFields
              control={form.control}
              now={now}
              pools={test && pools}
              onNoteFocus={() => editor.activateRow(null)}
            />
            {test && (
              <Button
                variant="danger"
                label={t('testEditor.delete')}
                onPress={() => exit.deleteTest(test)}
              />
            )}
          </Stack>
        </DeferredMount>
      </KeyboardAwareScrollView>
      {warning && (
        <UnlikelyReadingSheet
          warning={warning}
          onConfirm={(update) => {
            editor.updateInput(warning.parameter, update);
            void submitForm();
          }}
          onClose={() => {
            setWarning(undefined);
            editor.activateRow(warning.parameter);
          }}
        />
      )}
    </StackScreen>
  );
}
