import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AdBanner } from '@/components/ad-banner';
import { TextButton } from '@/components/base/text-button';
import { DisplayPanel, DisplayTitle } from '@/components/layout/display-panel';
import { ScrollContent } from '@/components/layout/screen';
import { spacing } from '@/constants/theme';
import { formatWeekday } from '@/domain/dates';

import { NextWorkoutLabel } from './next-workout-label';
import { WorkoutList } from './workout-list';

export function RestDay({ weekday }: { weekday: number }): ReactElement {
  return (
    <ScrollContent>
      <DisplayPanel style={styles.panel}>
        <DisplayTitle text="Rest day" />
        <NextWorkoutLabel weekday={weekday} />
      </DisplayPanel>
      <WorkoutList title="Pick another day" />
      <AdBanner />
      <TextButton
        label={`Plan a workout for ${formatWeekday(weekday, 'long')}s`}
        isSmall
        onPress={() => router.navigate(`/workout/new?weekday=${weekday}`)}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: spacing.xl } });
