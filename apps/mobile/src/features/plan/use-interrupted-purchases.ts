import { useCallback, useEffect } from 'react';
import { useServices } from '../../services/context';
import type { WorkspaceClient } from '../../sync/workspace-client';
import { classifyFailure } from '../../sync/workspace-state';
import { useIsOnline } from '../shell/runtime-context';
import { useForegroundEffect } from '../shell/use-foreground-effect';

/** Google refunds a purchase that is not finished within three days, so the Owner's app checks on every visit. */
export function useInterruptedPurchases(client: WorkspaceClient, isOwner: boolean): void {
  const { purchases } = useServices();
  const isEnabled = useIsOnline() && isOwner;
  const finishPurchases = useCallback(() => {
    if (isEnabled)
      purchases.finishInterruptedPurchases(client).catch((error: unknown) => classifyFailure(client, error));
  }, [purchases, client, isEnabled]);
  useEffect(finishPurchases, [finishPurchases]);
  useForegroundEffect(finishPurchases);
}
