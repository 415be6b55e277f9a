import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/base/text';
import { ListCard } from '@/components/layout/card';
import { ListRow } from '@/components/layout/list-row';
import { ScrollContent } from '@/components/layout/screen';
import { SwitchRow } from '@/components/layout/switch-row';
import { Sheet, SheetHeader } from '@/components/sheets/sheet';
import { NEEDS_EXACT_ALARM_ACCESS, openExactAlarmSettings } from '@/services/exact-alarms';
import { useStores } from '@/store/stores-context';

const STATUS_TEXT = { granted: 'On', denied: 'Blocked', undetermined: 'Not set up' };

export function RestAlertsRow(): ReactElement {
  const { services, settings } = useStores();
  const restAlertsOn = useStore(settings, (state) => state.restAlertsOn);
  const [isOpen, setIsOpen] = useState(false);
  // Refetches when the tab regains focus, and when the app returns from the system settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => services.notifier.getPermission(),
    networkMode: 'always',
    subscribed: useIsFocused(),
  });
  const isBlocked = restAlertsOn && permission === 'denied';
  const statusText = restAlertsOn ? permission && STATUS_TEXT[permission] : 'Off';

  return (
    <>
      <ListRow
        icon="notifications-outline"
        title="Rest alerts"
        trailing={<Text color="textMuted">{statusText}</Text>}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet label="Rest alerts" onClose={() => setIsOpen(false)}>
          <SheetHeader title="Rest alerts" subtitle="The timer always shows in the app" />
          <ScrollContent>
            <ListCard>
              <SwitchRow
                title="Notify me when rest is over"
                value={restAlertsOn}
                onChange={(value) => settings.update({ restAlertsOn: value })}
              />
              {restAlertsOn && permission === 'undetermined' && (
                <ListRow
                  icon="notifications-outline"
                  iconColor="accent"
                  title="Allow notifications"
                  hasChevron
                  onPress={() => services.notifier.requestPermission().then(() => refetch())}
                />
              )}
              {isBlocked && (
                <ListRow
                  icon="alert-circle-outline"
                  iconColor="danger"
                  title="Open Settings"
                  subtitle="Your phone blocks Ironweek's notifications"
                  hasChevron
                  onPress={() => Linking.openSettings()}
                />
              )}
              {restAlertsOn && NEEDS_EXACT_ALARM_ACCESS && (
                <ListRow
                  icon="alarm-outline"
                  title="Alerts arriving late?"
                  subtitle="Allow alarms and reminders for Ironweek"
                  hasChevron
                  onPress={openExactAlarmSettings}
                />
              )}
            </ListCard>
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
