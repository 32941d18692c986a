import {
  linkDetailSchema,
  linkPreviewSchema,
  type ShareLink,
  shareLinkSchema,
} from '@site-inspection/domain/api/links';
import { getLinkStatus } from '@site-inspection/domain/link-status';
import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import LinkOff from 'lucide-react-native/icons/link-2-off';
import Lock from 'lucide-react-native/icons/lock';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactNode, useState } from 'react';
import { useServices } from '../../services/context';
import { Banner } from '../../ui/banner';
import { Button, TextButton } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Header } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { Skeleton } from '../../ui/progress';
import { Screen, ScrollContent } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useAction } from '../../ui/use-action';
import { useCurrentTime } from '../../ui/use-current-time';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { useServerCommand, useServerQuery } from '../auth/server-cache';
import { QueryPlaceholder, StaleDataBanner } from '../auth/server-content';
import { useProject } from '../projects/project-context';
import { PermissionGate } from '../workspaces/permission-gate';
import { useRecord, useWorkspace } from '../workspaces/workspace-context';
import { LinkAnalytics } from './link-analytics';
import { LinkShareButtons } from './link-share-buttons';
import { describeLinkStatus, describePhases } from './link-text';
import { useLinkList } from './use-link-list';

export function LinkScreen(): ReactNode {
  const { linkId } = useLocalSearchParams<{ linkId: string }>();
  return (
    <PermissionGate permission="manage_projects">
      <LinkDetail linkId={linkId} />
    </PermissionGate>
  );
}

function LinkDetail({ linkId }: { linkId: string }): ReactNode {
  const now = useCurrentTime();
  const sendCommand = useServerCommand();
  const query = useServerQuery(`/links/${linkId}`, linkDetailSchema, {
    time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  // The cached list is enough to share a link offline.
  const listedLink = useLinkList().data?.links.find(({ id }) => id === linkId);
  const refreshControl = useRefreshControl(query.refetch);
  const [isRevoking, setIsRevoking] = useState(false);

  const link = query.data ?? listedLink;
  if (!link)
    return (
      <Screen>
        <Header title="Link" />
        <QueryPlaceholder query={query} />
      </Screen>
    );
  const isActive = getLinkStatus(link, now) === 'active';
  return (
    <Screen>
      <Header title={link.name} subtitle={describeLinkStatus(link, now)} />
      <ScrollContent refreshControl={refreshControl}>
        <StaleDataBanner query={query} />
        {isActive ? (
          <LinkShareButtons link={link} />
        ) : (
          <Banner
            icon={LinkOff}
            tone="neutral"
            title="This link no longer works"
            detail="visitors see “Link unavailable”"
          />
        )}
        {isActive && query.data?.report_withheld && (
          <Banner
            icon={FileText}
            tone="warning"
            title="The report isn’t offered"
            detail="it shows content that this link now hides"
          />
        )}
        {query.data ? (
          <LinkAnalytics link={query.data} now={now} />
        ) : (
          !query.errorCode && <Skeleton height={280} radius={16} />
        )}
        <VisibleContent link={link} isActive={isActive} />
        {isActive && <Button label="Revoke link" variant="danger" onPress={() => setIsRevoking(true)} />}
      </ScrollContent>
      {isRevoking && (
        <ConfirmSheet
          title={`Revoke “${link.name}”?`}
          message="Everyone who has it loses access at once. This can’t be undone."
          confirmLabel="Revoke"
          onConfirm={() =>
            sendCommand({ method: 'post', path: `/links/${linkId}/revoke`, responseSchema: shareLinkSchema })
          }
          onClose={() => setIsRevoking(false)}
        />
      )}
    </Screen>
  );
}

function VisibleContent({ link, isActive }: { link: ShareLink; isActive: boolean }): ReactNode {
  const { documents } = useServices();
  const { api } = useWorkspace().client;
  const { phases } = useProject();
  const report = useRecord('reports', link.report_id ?? '');
  const preview = useAction(async () => {
    const { url } = await api.sendRequest({
      method: 'post',
      path: `/links/${link.id}/preview`,
      responseSchema: linkPreviewSchema,
    });
    await documents.openWebPage(url);
  });
  const isProjectLink = link.kind === 'project';
  return (
    <Section
      title={isActive ? 'What visitors see' : 'What visitors saw'}
      action={isActive && <TextButton label="Preview" onPress={preview.run} />}
    >
      <RowGroup>
        {isProjectLink && <ListRow icon={Layers} label="Phases" value={describePhases(link, phases)} />}
        {isProjectLink && (
          <ListRow icon={Flag} label="Issues" value={link.issue_ids ? `${link.issue_ids.length} selected` : 'All'} />
        )}
        {isProjectLink && (
          <ListRow icon={Ruler} label="Measurements" value={link.show_measurements ? 'Shown' : 'Hidden'} />
        )}
        <ListRow icon={FileText} label="Report" value={report?.title ?? 'None'} />
        <ListRow icon={Lock} label="Password" value={link.has_password ? 'Required' : 'None'} />
      </RowGroup>
    </Section>
  );
}
