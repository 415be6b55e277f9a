import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdBanner } from '@/components/ad-banner';
import { Button } from '@/components/base/button';
import { Text } from '@/components/base/text';
import { CardSegment } from '@/components/layout/card';
import { EmptyState } from '@/components/layout/empty-state';
import { TabHeader } from '@/components/layout/header';
import { LoadingIndicator } from '@/components/layout/loading-indicator';
import { Footer, Screen, ScrollContent } from '@/components/layout/screen';
import { SectionLabel } from '@/components/layout/section-label';
import { VirtualList } from '@/components/layout/virtual-list';
import { OlderSessionsNotice } from '@/components/workouts/older-sessions-notice';
import { spacing } from '@/constants/theme';
import { getHistoryDayCount, getVisibleHistory } from '@/domain/history/history-window';
import { getPersonalRecordsBySession, getTopRecords } from '@/domain/history/personal-records';
import { useBodyStats, useHistory, useIsLogLoaded, useRecordHistory } from '@/store/selectors';
import { useToday } from '@/store/use-clock';
import { usePremium } from '@/store/use-premium';

import { createHistoryItems, type HistoryItem } from './history-items';
import { SessionRow } from './session-row';
import { VolumePanel } from './volume-panel';

export function HistoryScreen(): ReactElement {
  const history = useHistory();
  const today = useToday();
  const isLogLoaded = useIsLogLoaded();
  const { unit } = useBodyStats();
  const { isPremium } = usePremium();
  const sessions = useMemo(
    () => getVisibleHistory(history, today, isPremium),
    [history, isPremium, today],
  );
  const items = useMemo(() => createHistoryItems(sessions, today), [sessions, today]);

  const recordHistory = useRecordHistory();
  const recordsBySession = useMemo(
    () => getPersonalRecordsBySession(recordHistory, unit),
    [recordHistory, unit],
  );

  const volumePanel = (
    <VolumePanel sessions={sessions} today={today} dayCount={getHistoryDayCount(isPremium)} />
  );
  const footer = isLogLoaded ? (
    <OlderSessionsNotice count={history.length - sessions.length} />
  ) : (
    <LoadingIndicator label="Loading older workouts" />
  );

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    switch (item.type) {
      case 'week':
        return (
          <View style={styles.week}>
            <SectionLabel
              text={item.title}
              trailing={
                <Text variant="displayLabel" color="textMuted">
                  {item.detail}
                </Text>
              }
            />
          </View>
        );
      case 'session':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <SessionRow
              session={item.session}
              recordCount={getTopRecords(recordsBySession.get(item.session.id) ?? []).length}
            />
          </CardSegment>
        );
      case 'ad':
        return <AdBanner style={styles.spaced} />;
    }
  }

  return (
    <Screen isTab>
      <TabHeader title="History" />
      {sessions.length > 0 ? (
        <VirtualList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}

          ListHeaderComponent={volumePanel}
          ListFooterComponent={footer}
          ListFooterComponentStyle={styles.spaced}
        />
      ) : (
        <>
          <ScrollContent>
            {volumePanel}
            {footer}
            <EmptyState
              title={history.length > 0 ? 'No recent workouts' : 'No workouts yet'}
              message="Finish one and it shows up here."
            />
            <AdBanner />
          </ScrollContent>
          <Footer isTab>
            <Button label="Go to today's workout" onPress={() => router.navigate('/')} />
          </Footer>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  week: { paddingVertical: spacing.md },
  spaced: { marginTop: spacing.md },
});
