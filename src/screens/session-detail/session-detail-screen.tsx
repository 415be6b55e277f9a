import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/base/icon-button';
import { Text } from '@/components/base/text';
import { Card } from '@/components/layout/card';
import { DisplayLabel, DisplayPanel, DisplayTitle } from '@/components/layout/display-panel';
import { Header } from '@/components/layout/header';
import { MessageScreen } from '@/components/layout/message-screen';
import { navigateBack } from '@/components/layout/navigation';
import { Screen, ScrollContent } from '@/components/layout/screen';
import { SectionLabel } from '@/components/layout/section-label';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { SessionStats } from '@/components/workouts/session-stats';
import { formatLocalDate } from '@/domain/dates';
import type { FinishedSession } from '@/domain/session';
import { useHistory, usePersonalRecords } from '@/store/selectors';
import { useStores } from '@/store/stores-context';

import { CorrectionSheet } from './correction-sheet';
import { LoggedEntryCard } from './logged-entry-card';

function SessionDetail({ session }: { session: FinishedSession }): ReactElement {
  const { sessions } = useStores();
  const recordSetIds = usePersonalRecords(session).map(({ set }) => set.id);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [correctedEntryId, setCorrectedEntryId] = useState<string | null>(null);
  const correctedEntry = session.entries.find(({ id }) => id === correctedEntryId);

  return (
    <Screen>
      <Header
        title="Workout"
        trailing={
          <IconButton
            icon="trash-outline"
            label="Delete workout"
            onPress={() => setIsConfirmingDelete(true)}
          />
        }
      />
      <ScrollContent>
        <DisplayPanel>
          <DisplayTitle text={session.workoutName} />
          <DisplayLabel>{formatLocalDate(session.date, 'EEEE d MMMM yyyy')}</DisplayLabel>
        </DisplayPanel>
        <SessionStats session={session} />
        {session.note !== '' && (
          <>
            <SectionLabel text="Note" />
            <Card isPadded>
              <Text>{session.note}</Text>
            </Card>
          </>
        )}
        <SectionLabel text="Exercises" />
        {session.entries.map((entry) => (
          <LoggedEntryCard
            key={entry.id}
            entry={entry}
            recordSetIds={recordSetIds}
            onCorrect={() => setCorrectedEntryId(entry.id)}
          />
        ))}
      </ScrollContent>

      {correctedEntry && (
        <CorrectionSheet
          session={session}
          entry={correctedEntry}
          onClose={() => setCorrectedEntryId(null)}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmSheet
          title={`Delete ${session.workoutName} from ${formatLocalDate(session.date, 'd MMM')}?`}
          message="Its sets leave your history and your records for good."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            navigateBack();
            sessions.remove(session.id);
          }}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

export function SessionDetailScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  const session = useHistory().find(({ id }) => id === params.id);
  if (!session) {
    return (
      <MessageScreen
        icon="time-outline"
        title="Workout deleted"
        message="It is no longer in your history."
      />
    );
  }
  return <SessionDetail session={session} />;
}
