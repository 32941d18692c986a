import { getErrorCode } from '@site-inspection/domain/errors';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useServices } from '../../services/context';
import { Avatar } from '../../ui/avatar';
import { RowGroup } from '../../ui/card';
import { Header } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollContent } from '../../ui/screen';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { QueryPlaceholder, StaleDataBanner } from '../auth/server-content';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';
import { LimitBanner } from './limit-banner';
import { PlanUsage, PlanUsageSkeleton } from './plan-usage';
import { PurchaseControls } from './purchase-controls';

export function PlanScreen(): ReactNode {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const { purchases } = useServices();
  const { client, workspace } = useWorkspace();
  const isOwner = usePermission('manage_workspace');
  const {
    data: status,
    error,
    refetch,
  } = useQuery({ queryKey: ['plan', workspace.id], queryFn: () => purchases.current(client) });
  const query = { data: status, errorCode: error && getErrorCode(error), refetch };
  const refreshControl = useRefreshControl(refetch);
  useEffect(() => void refetch(), [refetch, workspace.plan]);

  return (
    <Screen>
      <Header title="Plan" subtitle={workspace.name} />
      <ScrollContent refreshControl={refreshControl}>
        {workspace.plan === 'free' && <LimitBanner reason={reason} />}
        {status ? (
          <>
            <StaleDataBanner query={query} />
            <PlanUsage status={status} />
            {isOwner ? (
              <PurchaseControls status={status} onChanged={refetch} />
            ) : (
              <RowGroup>
                <ListRow
                  leading={<Avatar name={status.owner_name} size={40} />}
                  label={`Ask ${status.owner_name}`}
                  description="Only the Owner can change the plan."
                />
              </RowGroup>
            )}
          </>
        ) : (
          <QueryPlaceholder query={query} skeleton={<PlanUsageSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
