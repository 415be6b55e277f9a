import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/base/button';
import { IconButton } from '@/components/base/icon-button';
import { NoteField } from '@/components/base/note-field';
import { SegmentedProgress } from '@/components/base/segmented-progress';
import { ListCard } from '@/components/layout/card';
import { DisplayLabel, DisplayPanel } from '@/components/layout/display-panel';
import { FormLayout } from '@/components/layout/form-layout';
import { Header } from '@/components/layout/header';
import { DismissToToday } from '@/components/layout/navigation';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { SectionLabel } from '@/components/layout/section-label';
import { SwitchRow } from '@/components/layout/switch-row';
import { useBackButton } from '@/components/sheets/use-back-button';
import { DoneTitle } from '@/components/workouts/done-title';
import { RecordList } from '@/components/workouts/record-list';
import { SessionStats } from '@/components/workouts/session-stats';
import { getWeekProgress } from '@/domain/planning/week';
import type { Session } from '@/domain/session';
import { useCurrentSession, useHistory, useWeek } from '@/store/selectors';
import { useStores } from '@/store/stores-context';

import { OverloadList } from './overload-list';
import { usePlanChoices } from './use-plan-choices';

function Summary({ session }: { session: Session }): ReactElement {
  const { currentSession } = useStores();
  const { doneWeekdays, totalCount } = getWeekProgress(
    useWeek(),
    [session, ...useHistory()],
    session.date,
  );
  const { changes, suggestions, toggleChange, chooseRaise, applyChoices } = usePlanChoices(session);
  useBackButton(currentSession.resume);

  return (
    <Screen>
      <Header
        title="Summary"
        leading={
          <IconButton icon="chevron-back" label="Back to workout" onPress={currentSession.resume} />
        }
      />
      <FormLayout
        footer={<Button label="Save" onPress={() => currentSession.save(applyChoices)} />}
      >
        <DisplayPanel>
          <DoneTitle workoutName={session.workoutName} />
          <Row isSpread>
            <DisplayLabel>{`${doneWeekdays.length} of ${totalCount} this week`}</DisplayLabel>
            <SegmentedProgress
              isCompact
              count={totalCount}
              filledCount={doneWeekdays.length}
              color="success"
            />
          </Row>
        </DisplayPanel>
        <SessionStats session={session} />
        <RecordList session={session} />
        {changes.length > 0 && (
          <>
            <SectionLabel text="Update plan" />
            <ListCard>
              {changes.map(({ id, title, detail, isSelected }) => (
                <SwitchRow
                  key={id}
                  aria-label={`Update plan: ${title}, ${detail}`}
                  title={title}
                  subtitle={detail}
                  value={isSelected}
                  onChange={() => toggleChange(id)}
                />
              ))}
            </ListCard>
          </>
        )}
        <OverloadList suggestions={suggestions} chooseRaise={chooseRaise} />
        <NoteField
          initialNote={session.note}
          placeholder="How did it go?"
          onChange={currentSession.setNote}
        />
      </FormLayout>
    </Screen>
  );
}

export function SummaryScreen(): ReactElement {
  const session = useCurrentSession();
  if (!session) return <DismissToToday />;
  if (session.state === 'active') return <Redirect href="/session" />;
  return <Summary session={session} />;
}
