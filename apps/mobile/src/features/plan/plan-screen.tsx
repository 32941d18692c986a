import { getErrorCode } from '@site-inspection/domain/errors';
import { LIMIT_ERROR_CODES } from '@site-inspection/domain/plan-limits';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactNode, useEffect } from 'react';
import { useServices } from '../../services/context';
import { Avatar } from '../../ui/avatar';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { ERROR_MESSAGES } from '../../ui/error-messages';
import { Header } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { Skeleton } from '../../ui/progress';
import { Screen, ScrollContent } from '../../ui/screen';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { QueryPlaceholder, StaleDataBanner } from '../auth/server-content';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';
import { PlanUsage } from './plan-usage';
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

  const limitCode = Object.values(LIMIT_ERROR_CODES).find((code) => code === reason);
  return (
    <Screen>
      <Header title="Plan" subtitle={workspace.name} />
      <ScrollContent refreshControl={refreshControl}>
        {limitCode && workspace.plan === 'free' && (
          <Banner icon={Gauge} tone="warning" title={ERROR_MESSAGES[limitCode]} />
        )}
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
          <QueryPlaceholder query={query} skeleton={<Skeleton height={280} radius={16} />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
