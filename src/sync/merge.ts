import type { RecordHandler } from './record-mapper';

/** Takes each downloaded record, unless the local version is later. The server wins a tie. */
export const mergeDownloadedRecords: RecordHandler = (collection, downloadedRecords) => {
  const localRecords = collection.getState().records;
  collection.putRecords(
    downloadedRecords
      .filter(({ id, updatedAt }) => updatedAt >= (localRecords.get(id)?.updatedAt ?? ''))
      .map(({ id, updatedAt, deleted, data }) => ({
        id,
        updatedAt,
        deleted,
        data,
        synced: true,
        syncError: null,
      })),
  );
};

/** Records each upload's result, unless the record was edited while the request was in flight. */
export const markUploadedRecords: RecordHandler = (collection, uploadedRecords) => {
  const localRecords = collection.getState().records;
  collection.putRecords(
    uploadedRecords.flatMap(({ id, updatedAt, syncError }) => {
      const localRecord = localRecords.get(id);
      if (localRecord?.updatedAt !== updatedAt) return [];
      return [{ ...localRecord, synced: syncError === null, syncError }];
    }),
  );
};
