import { SCREEN_MARGIN, type Tone } from '@site-inspection/design/tokens';
import type { ShareLink } from '@site-inspection/domain/api/links';
import { getLinkStatus } from '@site-inspection/domain/link-status';
import { router, useFocusEffect } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { CardList, TouchableCard } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Tag, TagGroup } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useCurrentTime } from '../../ui/use-current-time';
import { QueryPlaceholder, StaleDataBanner } from '../auth/server-content';
import { useProject } from '../projects/project-context';
import { ProjectHeader } from '../projects/project-header';
import { PermissionGate } from '../workspaces/permission-gate';
import { LinkListSkeleton } from './link-list-skeleton';
import { describeLastOpen, describeLinkStatus, describeVisibility } from './link-text';
import { useLinkList } from './use-link-list';

const STATUS_TONES: Record<ShareLink['status'], Tone> = { active: 'success', expired: 'neutral', revoked: 'danger' };

export function LinksScreen(): ReactNode {
  return (
    <PermissionGate permission="manage_projects">
      <Screen>
        <ProjectHeader />
        <LinkList />
      </Screen>
    </PermissionGate>
  );
}

function LinkList(): ReactNode {
  const { projectPath } = useProject();
  const now = useCurrentTime();
  const query = useLinkList();
  const { data, refetch } = query;
  // A tab stays mounted, and visitors open links meanwhile.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  const newLink = { icon: Plus, label: 'New link', onPress: () => router.navigate(`${projectPath}/new-link`) };

  if (!data) return <QueryPlaceholder query={query} skeleton={<LinkListSkeleton />} />;
  if (data.links.length === 0) {
    return (
      <EmptyState
        icon={Link}
        title="No links yet"
        message="A link shows a client exactly what you choose, in their browser, with no account."
      >
        <Button {...newLink} />
      </EmptyState>
    );
  }
  const isActive = (link: ShareLink): boolean => getLinkStatus(link, now) === 'active';
  const links = [...data.links].sort((a, b) => Number(isActive(b)) - Number(isActive(a)));
  return (
    <>
      <View style={styles.margins}>
        <StaleDataBanner query={query} />
      </View>
      <CardList
        items={links}
        renderCard={(link) => <LinkCard link={link} now={now} />}
        onRefresh={refetch}
        action={newLink}
      />
    </>
  );
}

function LinkCard({ link, now }: { link: ShareLink; now: number }): ReactNode {
  const { phases, projectPath } = useProject();
  return (
    <TouchableCard onPress={() => router.navigate(`${projectPath}/link/${link.id}`)}>
      <View style={styles.details}>
        <Text variant="headline" numberOfLines={2}>
          {link.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {describeVisibility(link, phases)}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.lastLine}>
          {describeLastOpen(link, now)}
        </Text>
        <TagGroup>
          <Tag tone={STATUS_TONES[getLinkStatus(link, now)]} label={describeLinkStatus(link, now)} />
          {link.has_password && <Tag icon={Lock} label="Password" />}
        </TagGroup>
      </View>
      <View>
        <Text variant="section" align="right" isTabular>
          {link.open_count.toLocaleString('en-US')}
        </Text>
        <Text variant="caption" color="textSecondary" align="right">
          {link.open_count === 1 ? 'open' : 'opens'}
        </Text>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN },
  details: { flex: 1, gap: 2 },
  lastLine: { marginBottom: 6 },
});
