import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/layout/list-row';
import { getLocalDate } from '@/domain/dates';
import { formatLogCsv } from '@/domain/history/log-csv';
import { getBodyStats } from '@/store/collections';
import type { Stores } from '@/store/create-stores';
import { waitUntilLoaded } from '@/store/load-stores';
import { useStores } from '@/store/stores-context';

async function exportLog(stores: Stores): Promise<void> {
  await waitUntilLoaded(stores);
  const history = stores.sessions.getState().items;
  if (history.length === 0) return stores.messages.showToast('Finish a workout first.');
  const csv = formatLogCsv(history, getBodyStats(stores).unit);
  await stores.services.fileSharer.shareCsv(`ironweek-${getLocalDate(Date.now())}.csv`, csv);
}

export function ExportRow(): ReactElement {
  const stores = useStores();
  const { mutate, isPending } = useMutation({
    mutationFn: () => exportLog(stores),
    onError: () => stores.messages.showToast("Couldn't export your log. Try again."),
  });
  return (
    <ListRow
      icon="share-outline"
      title="Export my log"
      hasChevron
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
