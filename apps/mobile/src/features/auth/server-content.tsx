import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { ListSkeleton } from '../../ui/progress';
import type { ServerQuery } from './server-cache';
import { openSignIn, SessionExpiredBanner } from './session-expired';

/** Replaces a screen's content while `query` has no data. */
export function QueryPlaceholder({
  query,
  skeleton = <ListSkeleton />,
}: {
  query: ServerQuery<unknown>;
  skeleton?: ReactNode;
}): ReactNode {
  if (query.errorCode === 'session_expired') {
    return (
      <EmptyState
        icon={LogIn}
        tone="warning"
        title="You were signed out"
        message="Sign in again to see this. Your work is saved on this phone."
      >
        <Button label="Sign in again" onPress={openSignIn} />
      </EmptyState>
    );
  }
  return query.errorCode ? <ErrorState code={query.errorCode} onRetry={query.refetch} /> : skeleton;
}

/** Says that the data on screen is cached, if the last fetch failed. */
export function StaleDataBanner({ query }: { query: ServerQuery<unknown> }): ReactNode {
  if (!query.errorCode) return null;
  if (query.errorCode === 'session_expired') return <SessionExpiredBanner />;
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
