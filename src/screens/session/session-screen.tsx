import { useKeepAwake } from 'expo-keep-awake';
import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SetKeypad } from '@/components/keypad/set-keypad';
import { useSetEditor } from '@/components/keypad/use-set-editor';
import { DismissToToday } from '@/components/layout/navigation';
import { Fill } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { useIsShortScreen } from '@/components/layout/screen-metrics';
import { spacing } from '@/constants/theme';
import { editSessionSet } from '@/domain/logging/set-editing';
import { getFocusedStep, getLastCompletedStep, getSteps } from '@/domain/logging/steps';
import type { CurrentSession } from '@/domain/session';
import { describeEditedSets } from '@/domain/text/set-labels';
import { useBodyStats, useCurrentSession, usePersonalRecords } from '@/store/selectors';
import { useStores } from '@/store/stores-context';

import { ExerciseHeading } from './exercise-heading';
import { AllDonePanel, FocusPanel } from './focus-panel';
import { LastSetRow } from './last-set-row';
import { NextLineCard } from './next-line-card';
import { SessionFooter } from './session-footer';
import { SessionHeader } from './session-header';
import type { SessionSheet } from './session-sheet';
import { SessionSheets } from './session-sheets';
import { SetTable } from './set-table';
import { useRecordSignal } from './use-record-signal';

function ActiveSession({ storedSession }: { storedSession: CurrentSession }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { currentSession } = useStores();
  const gym = useBodyStats();
  const isShortScreen = useIsShortScreen();
  const [sheet, setSheet] = useState<SessionSheet | null>(null);
  /** An entry that was opened from the queue to correct its sets. Focus stays where it is. */
  const [openedEntryId, setOpenedEntryId] = useState<string | null>(null);
  const editor = useSetEditor((change) =>
    currentSession.update((current) => editSessionSet(current, change, gym)),
  );
  const recordSetIds = usePersonalRecords(storedSession).map(({ set }) => set.id);

  const session = editor.change ? editSessionSet(storedSession, editor.change, gym) : storedSession;
  const steps = getSteps(session);
  const focusedStep = getFocusedStep(session);
  const lastStep = getLastCompletedStep(steps);
  const entry = (
    steps.find((step) => step.set.id === editor.edit?.setId) ??
    steps.find((step) => step.entry.id === openedEntryId) ??
    focusedStep ??
    lastStep ??
    steps[0]
  )?.entry;
  const isOtherEntryOpen = focusedStep !== null && entry !== focusedStep.entry;

  useRecordSignal(lastStep?.set, recordSetIds);

  function openSheet(nextSheet: SessionSheet): void {
    editor.close();
    setSheet(nextSheet);
  }

  function requestFinish(): void {
    editor.close();
    if (lastStep && !focusedStep) currentSession.finish();
    else setSheet({ name: lastStep ? 'finish' : 'discard' });
  }

  return (
    <Screen>
      <SessionHeader session={session} onOpenSheet={openSheet} onFinish={requestFinish} />
      {entry && (
        <Fill style={[styles.content, isShortScreen && styles.compactContent]}>
          <ExerciseHeading session={session} entry={entry} onOpenSheet={openSheet} />
          {!editor.edit && !focusedStep && <AllDonePanel session={session} />}
          {!editor.edit && focusedStep && !isOtherEntryOpen && (
            <FocusPanel session={session} step={focusedStep} onOpenSheet={openSheet} />
          )}
          <SetTable
            session={session}
            entry={entry}
            focusedSetId={focusedStep?.set.id}
            recordSetIds={recordSetIds}
            editor={editor}
            onOpenSheet={openSheet}
          />
          {!editor.edit && (
            <NextLineCard session={session} onPress={() => openSheet({ name: 'queue' })} />
          )}
        </Fill>
      )}
      {entry && editor.edit ? (
        <SetKeypad
          editor={editor}
          edit={editor.edit}
          entry={entry}
          caption={describeEditedSets(storedSession, editor.edit, gym)}
        />
      ) : (
        <SessionFooter
          session={session}
          focusedStep={focusedStep}
          onReturn={isOtherEntryOpen ? () => setOpenedEntryId(null) : undefined}
          onDone={() => setOpenedEntryId(null)}
          onFinish={requestFinish}
        >
          {lastStep && lastStep.entry !== entry && !isOtherEntryOpen && (
            <LastSetRow
              step={lastStep}
              isRecord={recordSetIds.includes(lastStep.set.id)}
              editor={editor}
            />
          )}
        </SessionFooter>
      )}
      {sheet && (
        <SessionSheets
          session={session}
          sheet={sheet}
          onOpenSheet={setSheet}
          onOpenEntry={setOpenedEntryId}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

export function SessionScreen(): ReactElement {
  const session = useCurrentSession();
  if (!session) return <DismissToToday />;
  if (session.state === 'finished') return <Redirect href="/summary" />;
  return <ActiveSession storedSession={session} />;
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  compactContent: { gap: spacing.sm, paddingBottom: 0 },
});
