import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Stack';
import { EntryFields } from '../../components/form/EntryFields';
import { StackScreen } from '../../components/StackScreen';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { usePool, usePoolLog, usePools } from '../../hooks/usePools';
import type { MeasuredParameter } from '../../services/chemistry/parameters';
import { getReadingsAsOf, getReadingValues } from '../../services/logbook/water/timeline';
import type { StackScreenProps } from '../navigation/routes';
import { AddReadingButton } from './AddReadingButton';
import { DraftNotice } from './DraftNotice';
import { findReadingQuery, type ReadingQuery } from './readingFeedback';
import { ReadingKeypad } from './ReadingKeypad';
import { ReadingRows } from './ReadingRows';
import { createTestFormSchema, getInitialValues, sortParameters } from './testForm';
import { UnlikelyReadingSheet } from './UnlikelyReadingSheet';
import { useEntrySettings } from './useEntrySettings';
import { useFormSetup } from './useFormSetup';
import { useReadingEditor } from './useReadingEditor';
import { useRowScrolling } from './useRowScrolling';
import { useTestExit } from './useTestExit';

/** Keeps the whole note field above the system keyboard's toolbar. */
const NOTE_BOTTOM_OFFSET = 112;

export function TestEditorScreen({ navigation, route }: StackScreenProps<'TestEditor'>): ReactNode {
  const format = useFormat();
  const { t } = format;
  const now = useNow();
  const pools = usePools();
  const pool = usePool(route.params.poolId);
  const log = usePoolLog(pool.id);
  const setup = useFormSetup(pool, route.params);
  const { test } = setup;
  const previousTime = test ? test.at - 1 : now;
  const previousReadings = useMemo(() => getReadingsAsOf(log, previousTime), [log, previousTime]);

  const [parameters, setParameters] = useState(setup.parameters);
  const [isRestored, setIsRestored] = useState(setup.draftStatus === 'restored');
  const [query, setQuery] = useState<ReadingQuery>();
  const [settings, changeSettings] = useEntrySettings(pool, !test);
  const form = useForm({
    defaultValues: setup.values,
    shouldFocusError: false,
    resolver: (values, context, options) =>
      zodResolver(createTestFormSchema(parameters, format))(values, context, options),
  });
  const firstParameter = parameters[0] ?? null;
  // A form that opens with values has no active row, so that a stray key cannot replace one.
  const editor = useReadingEditor(form, settings, test || isRestored ? null : firstParameter);
  const { activeParameter, commands } = editor;
  const exit = useTestExit(navigation, form, setup, form.formState.isDirty || isRestored);
  const { scrollViewProps, revealRow } = useRowScrolling();

  const submitForm = form.handleSubmit(
    async (values) => {
      const nextQuery = findReadingQuery(
        values.readings,
        getReadingValues(previousReadings),
        format,
      );
      setQuery(nextQuery);
      if (!nextQuery) await exit.saveTest(values);
    },
    ({ readings }) => commands.activateRow(parameters.find((key) => readings?.[key]) ?? null),
  );

  function addParameter(parameter: MeasuredParameter): void {
    setParameters(sortParameters([...parameters, parameter]));
    commands.activateRow(parameter);
  }

  function resetForm(): void {
    form.reset(getInitialValues(pool.id, undefined, format));
    setIsRestored(false);
    commands.activateRow(firstParameter);
  }

  return (
    <StackScreen
      title={test ? t('testEditor.editTitle') : t('common.newTest')}
      pool={pool}
      layout="fixed"
      onClose={navigation.goBack}
      footer={
        !activeParameter && (
          <Button
            variant="action"
            label={t('common.save')}
            isBusy={exit.isSaving}
            onPress={submitForm}
          />
        )
      }
      keypad={
        activeParameter && (
          <ReadingKeypad
            form={form}
            commands={commands}
            parameter={activeParameter}
            parameters={parameters}
            settings={settings}
            onChangeSettings={changeSettings}
            onSave={submitForm}
          />
        )
      }
    >
      <KeyboardAwareScrollView
        {...scrollViewProps}
        enabled={!activeParameter}
        bottomOffset={NOTE_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
      >
        {isRestored && <DraftNotice control={form.control} onStartOver={resetForm} />}
        <ReadingRows
          control={form.control}
          editor={editor}
          pool={pool}
          parameters={parameters}
          previousReadings={previousReadings}
          settings={settings}
          onActiveLayout={revealRow}
        />
        <Stack gap="lg" padding="lg">
          {!setup.isLimited && (
            <AddReadingButton shownParameters={parameters} onAdd={addParameter} />
          )}
          <EntryFields
            control={form.control}
            now={now}
            pools={test && pools}
            onNoteFocus={() => commands.activateRow(null)}
          />
          {test && (
            <Button
              variant="danger"
              label={t('testEditor.delete')}
              onPress={() => exit.deleteTest(test)}
            />
          )}
        </Stack>
      </KeyboardAwareScrollView>
      {query && (
        <UnlikelyReadingSheet
          query={query}
          onAnswer={(update) => {
            commands.updateInput(query.parameter, update);
            void submitForm();
          }}
          onClose={() => {
            setQuery(undefined);
            commands.activateRow(query.parameter);
          }}
        />
      )}
    </StackScreen>
  );
}
