import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { type ApiSchemas, readResponse } from '@/api/client';
import { ListRow } from '@/components/layout/list-row';
import type { Stores } from '@/store/create-stores';
import { useStores } from '@/store/stores-context';
import { createAuthorizedRequest } from '@/sync/authorized-request';

import { describeRequestError } from './request-errors';

const POLL_INTERVAL_MS = 2000;

const STATUS_TEXT = {
  none: { title: 'Request my data', subtitle: 'A file of everything in your account' },
  pending: { title: 'Preparing your data', subtitle: 'This takes a moment' },
  ready: { title: 'Download my data', subtitle: 'Your file is ready' },
  failed: { title: 'Request my data', subtitle: "That didn't work. Try again." },
};

function fetchExportState(stores: Stores): Promise<ApiSchemas['ExportState']> {
  return createAuthorizedRequest(stores)((api) => readResponse(api.GET('/account/export')));
}

/** Fetches the URL anew, because a signed one expires within minutes. */
async function downloadExport(stores: Stores): Promise<void> {
  const { downloadUrl } = await fetchExportState(stores);
  if (downloadUrl) await Linking.openURL(downloadUrl);
}

/** Each visit starts with a new request, so that the file is never older than the log. */
export function DataRequestRow({ uid }: { uid: string }): ReactElement {
  const stores = useStores();
  const request = useMutation({
    mutationFn: () =>
      createAuthorizedRequest(stores)((api) => readResponse(api.POST('/account/export'))),
  });
  const download = useMutation({ mutationFn: () => downloadExport(stores) });
  const exportState = useQuery({
    queryKey: ['export', uid, request.submittedAt],
    queryFn: () => fetchExportState(stores),
    enabled: request.isSuccess,
    refetchInterval: ({ state }) =>
      (state.data?.status ?? 'pending') === 'pending' && POLL_INTERVAL_MS,
  });

  const status = request.isPending
    ? 'pending'
    : ((exportState.data ?? request.data)?.status ?? 'none');
  const error = request.error ?? download.error;
  return (
    <ListRow
      icon="download-outline"
      iconColor={status === 'ready' ? 'accent' : 'textMuted'}
      title={STATUS_TEXT[status].title}
      subtitle={error ? describeRequestError(error) : STATUS_TEXT[status].subtitle}
      subtitleColor={error ? 'danger' : 'textMuted'}
      hasChevron
      disabled={status === 'pending'}
      onPress={() => (status === 'ready' ? download : request).mutate()}
    />
  );
}
