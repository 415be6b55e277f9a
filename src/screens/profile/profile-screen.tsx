import Constants from 'expo-constants';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Icon } from '@/components/base/icon';
import { Caption } from '@/components/base/text';
import { HealthNotice } from '@/components/health-notice';
import { Card, ListCard } from '@/components/layout/card';
import { TabHeader } from '@/components/layout/header';
import { ListRow } from '@/components/layout/list-row';
import { Screen, ScrollContent } from '@/components/layout/screen';
import { SectionLabel } from '@/components/layout/section-label';
import { Sheet, SheetHeader } from '@/components/sheets/sheet';
import { SYNC_STATUS_DISPLAY } from '@/components/sync-status';
import { formatHeight } from '@/domain/height';
import { describeEntitlement } from '@/domain/text/premium-text';
import { capitalizeText, formatWeight, joinClauses } from '@/domain/text/quantities';
import { useAccount, useBodyStats } from '@/store/selectors';
import { usePremium } from '@/store/use-premium';
import { useSyncStatus } from '@/sync/use-sync';

import { BodyWeightPanel } from './body-weight-panel';
import { ExportRow } from './export-row';
import { RestAlertsRow } from './rest-alerts-row';

function AccountRows(): ReactElement {
  const account = useAccount();
  const { isPremium, entitlement } = usePremium();
  const sync = SYNC_STATUS_DISPLAY[useSyncStatus()];
  const guestHint = isPremium ? 'To back up your log' : 'Your log is on this phone only';
  return (
    <ListCard>
      <ListRow
        icon="person-circle-outline"
        title={account?.email ?? 'Sign in'}
        subtitle={account ? sync.text : guestHint}
        trailing={account && <Icon name={sync.icon} color={sync.color} />}
        hasChevron
        onPress={() => router.navigate('/account')}
      />
      <ListRow
        icon="sparkles-outline"
        title="Premium"
        subtitle={
          entitlement ? describeEntitlement(entitlement, isPremium) : 'Overload, backup and no ads'
        }
        hasChevron
        onPress={() => router.navigate('/premium')}
      />
    </ListCard>
  );
}

function AboutRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="information-circle-outline"
        title="About and health notice"
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet label="About" onClose={() => setIsOpen(false)}>
          <SheetHeader title="Ironweek" subtitle={`Version ${Constants.expoConfig?.version}`} />
          <ScrollContent>
            <Card isPadded>
              <HealthNotice />
            </Card>
            <Caption>
              Form steps and pictures are a general guide. No coach has reviewed them.
            </Caption>
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { heightCm, unit, barKg } = useBodyStats();
  const statsText = joinClauses(
    heightCm !== null && formatHeight(heightCm, unit),
    unit === 'kg' ? 'kilograms' : 'pounds',
    `${formatWeight(barKg, unit)} bar`,
  );
  return (
    <Screen isTab>
      <TabHeader title="Profile" />
      <ScrollContent>
        <BodyWeightPanel />
        <Card>
          <ListRow
            icon="body-outline"
            title="Body stats"
            subtitle={capitalizeText(statsText)}
            hasChevron
            onPress={() => router.navigate('/body-stats')}
          />
        </Card>
        <SectionLabel text="Account" />
        <AccountRows />
        <SectionLabel text="App" />
        <ListCard>
          <RestAlertsRow />
          <ExportRow />
          <AboutRow />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
