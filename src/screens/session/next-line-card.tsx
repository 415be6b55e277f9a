import type { ReactElement } from 'react';

import { Entrance } from '@/components/base/entrance';
import { Icon } from '@/components/base/icon';
import { Text } from '@/components/base/text';
import { useAnnouncement } from '@/components/base/use-announcement';
import { ExerciseThumbnail } from '@/components/exercises/exercise-thumbnail';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import type { Session } from '@/domain/session';
import { getNextLine } from '@/domain/text/next-line';
import { useBodyStats } from '@/store/selectors';

import { usePace } from './use-pace';

interface NextLineCardProps {
  session: Session;
  onPress: () => void;
}

export function NextLineCard({ session, onPress }: NextLineCardProps): ReactElement {
  const { remainingMinutes } = usePace(session);
  const { label, entry, detail } = getNextLine(session, useBodyStats(), remainingMinutes);
  const title = entry ? `${label} ${entry.exercise.name}` : label;
  useAnnouncement(title);
  return (
    <Card>
      <Entrance key={entry?.id ?? label}>
        <ListRow
          testID="next-line"
          aria-label={`${title}. ${detail}`}
          accessibilityHint="Opens the list of exercises"
          thumbnail={entry && <ExerciseThumbnail exerciseId={entry.exerciseId} />}
          icon={entry ? undefined : 'flag'}
          iconColor="accent"
          title={
            <>
              <Text variant="bodyStrong" color="accent">
                {label}
              </Text>
              {entry && ` ${entry.exercise.name}`}
            </>
          }
          subtitle={detail}
          trailing={<Icon name="list" />}
          onPress={onPress}
        />
      </Entrance>
    </Card>
  );
}
