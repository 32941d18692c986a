import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { ErrorState } from '../../ui/error-state';
import { ListSkeleton } from '../../ui/progress';
import type { ServerQuery } from './server-cache';

/** Stands in for a screen's content while `query` has no data. */
export function QueryPlaceholder({
  query,
  skeleton = <ListSkeleton />,
}: {
  query: ServerQuery<unknown>;
  skeleton?: ReactNode;
}): ReactNode {
  return query.errorCode ? <ErrorState code={query.errorCode} onRetry={query.refetch} /> : skeleton;
}

/** Says that the data on screen is cached, if the last fetch failed. */
export function StaleDataBanner({ query }: { query: ServerQuery<unknown> }): ReactNode {
  if (!query.errorCode) return null;
  const title = query.errorCode === 'network_unavailable' ? 'Offline' : 'Couldn’t refresh';
  return (
    <Banner
      icon={CloudOff}
      tone="neutral"
      title={title}
      detail="this may be out of date"
      actionLabel="Retry"
      onPress={() => void query.refetch()}
    />
  );
}
