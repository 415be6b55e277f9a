import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/button';
import { ErrorText } from '@/components/base/error-text';
import { PillButton } from '@/components/base/pill-button';
import { Text } from '@/components/base/text';
import { ListCard } from '@/components/layout/card';
import { DisplayLabel, DisplayPanel } from '@/components/layout/display-panel';
import { Header } from '@/components/layout/header';
import { ListRow } from '@/components/layout/list-row';
import { Footer, Screen, ScrollContent } from '@/components/layout/screen';
import { SectionLabel } from '@/components/layout/section-label';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { SYNC_STATUS_DISPLAY } from '@/components/sync-status';
import { describeEntitlement } from '@/domain/text/premium-text';
import type { Account } from '@/store/device-state';
import { useStores } from '@/store/stores-context';
import { usePremium } from '@/store/use-premium';
import { deleteAccount, signOut } from '@/sync/account';
import { requeueRejectedRecords } from '@/sync/rejected-records';
import { requestSync, useSyncStatus } from '@/sync/use-sync';

import { DataRequestRow } from './data-request-row';
import { describeRequestError } from './request-errors';

function DeleteAccountSheet({
  email,
  onClose,
}: {
  email: string;
  onClose: () => void;
}): ReactElement {
  const stores = useStores();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteAccount(stores),
    onSuccess: () => stores.messages.showToast('Account deleted. Your log is still on this phone.'),
  });
  return (
    <ConfirmSheet
      title="Delete your account?"
      message={`${email} and its cloud backup are deleted for good. The log on this phone stays. Cancel any subscription in your app store.`}
      confirmLabel="Delete account"
      isDestructive
      isBusy={isPending}
      onConfirm={() => mutate()}
      onClose={onClose}
    >
      <ErrorText message={error && describeRequestError(error)} />
    </ConfirmSheet>
  );
}

export function AccountOverview({ account }: { account: Account }): ReactElement {
  const stores = useStores();
  const queryClient = useQueryClient();
  const { isPremium, entitlement } = usePremium();
  const syncStatus = useSyncStatus();
  const { text, icon, color } = SYNC_STATUS_DISPLAY[syncStatus];
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <Screen>
      <Header title="Account" />
      <ScrollContent>
        <DisplayPanel>
          <DisplayLabel>
            {account.provider === 'google' ? 'Signed in with Google' : 'Signed in'}
          </DisplayLabel>
          <Text variant="heading" color="accent">
            {account.email}
          </Text>
        </DisplayPanel>
        <SectionLabel text="Backup" />
        <ListCard>
          <ListRow
            icon={icon}
            iconColor={color}
            title={text}
            trailing={
              syncStatus !== 'off' && (
                <PillButton
                  label="Sync now"
                  isSmall
                  disabled={syncStatus === 'syncing'}
                  onPress={() => {
                    requeueRejectedRecords(stores);
                    void requestSync(queryClient);
                  }}
                />
              )
            }
          />
          <ListRow
            icon="sparkles-outline"
            title="Premium"
            subtitle={
              entitlement
                ? describeEntitlement(entitlement, isPremium)
                : 'Saves your log to this account'
            }
            hasChevron
            onPress={() => router.navigate('/premium')}
          />
        </ListCard>
        <SectionLabel text="Your data" />
        <ListCard>
          <DataRequestRow uid={account.uid} />
          <ListRow
            icon="trash-outline"
            iconColor="danger"
            title="Delete account"
            titleColor="danger"
            onPress={() => setIsConfirmingDelete(true)}
          />
        </ListCard>
      </ScrollContent>
      <Footer>
        <Button label="Sign out" variant="secondary" onPress={() => signOut(stores)} />
      </Footer>
      {isConfirmingDelete && (
        <DeleteAccountSheet email={account.email} onClose={() => setIsConfirmingDelete(false)} />
      )}
    </Screen>
  );
}
