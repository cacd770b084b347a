import { Button, ErrorNotice } from '../../../../shared/components';

/** Loads the next page of a `query` from `useLinkItems`, if it has one. */
export function NextPageButton({
  query: { hasNextPage, fetchNextPage, isFetchNextPageError, error },
}) {
  if (!hasNextPage) return null;
  return (
    <>
      {isFetchNextPageError && <ErrorNotice error={error} />}
      <Button label="Show earlier" variant="outline" isCompact onPress={fetchNextPage} />
    </>
  );
}
