import FolderInput from 'lucide-react-native/icons/folder-input';
import Gem from 'lucide-react-native/icons/gem';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useLiveQuery } from '../../database/use-live-query';
import { useServices } from '../../services/context';
import { ActionSheet } from '../../ui/action-sheet';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ERROR_MESSAGES } from '../../ui/error-messages';
import { OptionSheet } from '../../ui/option-sheet';
import { useAction } from '../../ui/use-action';
import { usePreference } from '../auth/account-context';
import { openPlan } from '../plan/open-plan';
import { SELECTED_WORKSPACE_PREFERENCE } from '../workspaces/selected-workspace';
import { describeItem } from './item-text';
import { shareItem } from './share-unsent';
import type { UnsentItem } from './use-unsent-work';

interface NotSentSheetProps extends UnsentItem {
  onRetry: () => void;
}

/** The choices for one "Not sent" item. It opens when it mounts, so give each opening its own `key`. */
export function NotSentSheet({ client, item, onRetry }: NotSentSheetProps): ReactNode {
  const services = useServices();
  const [, selectWorkspace] = usePreference(SELECTED_WORKSPACE_PREFERENCE);
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | 'discard' | null>('menu');
  const closeSheet = (): void => setOpenSheet(null);
  const projects = useLiveQuery(client.database, 'projects') ?? [];
  const sharing = useAction(() => shareItem(services, { client, item }));
  const move = useAction((projectId: string) => client.retryNotSent(new Map([[item.projectId, projectId]])));

  function showPlan(): void {
    selectWorkspace(client.workspaceId);
    openPlan('project_limit');
  }

  if (openSheet === 'discard') {
    return (
      <ConfirmSheet
        title={`Discard “${describeItem(item)}”?`}
        message="It exists only on this phone. This can’t be undone."
        confirmLabel="Discard"
        onConfirm={() => client.discardNotSent(item)}
        onClose={closeSheet}
      />
    );
  }
  if (openSheet === 'move') {
    return (
      <OptionSheet
        title="Move to"
        options={projects.map(({ id, name }) => ({ value: id, label: name }))}
        onSelect={move.run}
        onClose={closeSheet}
      />
    );
  }
  const canMove =
    item.table !== 'projects' &&
    item.operation === 'create' &&
    projects.length > 0 &&
    !projects.some(({ id }) => id === item.projectId);
  return (
    openSheet && (
      <ActionSheet
        title={describeItem(item)}
        message={item.errorCode ? ERROR_MESSAGES[item.errorCode] : undefined}
        onClose={closeSheet}
        actions={[
          item.errorCode === 'project_limit' && { icon: Gem, label: 'See the plan', onPress: showPlan },
          { icon: RefreshCw, label: 'Try again', onPress: onRetry },
          canMove && {
            icon: FolderInput,
            label: 'Move to another project',
            description: 'With the rest of its project’s unsent work',
            onPress: () => setOpenSheet('move'),
          },
          { icon: Share, label: 'Share', onPress: sharing.run },
          { icon: Trash, label: 'Discard', isDestructive: true, onPress: () => setOpenSheet('discard') },
        ]}
      />
    )
  );
}
