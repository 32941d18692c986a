import { ROLE_LABELS } from '@site-inspection/domain/labels';
import { hasPermission, type Permission } from '@site-inspection/domain/permissions';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/go-back';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { useWorkspace } from './workspace-context';

/** Wraps a whole screen that needs `permission`. It also covers a role that changes while the screen is open. */
export function PermissionGate({ permission, children }: { permission: Permission; children: ReactNode }): ReactNode {
  const { role } = useWorkspace();
  if (hasPermission(role, permission)) return children;
  return (
    <Screen>
      <Header />
      <EmptyState
        icon={Lock}
        tone="neutral"
        title="Not available for your role"
        message={`Your role here is ${ROLE_LABELS[role]}. The workspace’s Owner can change it.`}
      >
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
