import { hasPermission, type Permission } from '@site-inspection/domain/permissions';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/icon';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { createStyleHook } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useWorkspace } from '../workspaces/workspace-context';
import { useProject } from './project-context';

const TABS: { name: string; label: string; icon: IconComponent; permission: Permission }[] = [
  { name: 'gallery', label: 'Gallery', icon: Images, permission: 'read' },
  { name: 'map', label: 'Map', icon: MapIcon, permission: 'read' },
  { name: 'issues', label: 'Issues', icon: Flag, permission: 'read' },
  { name: 'reports', label: 'Reports', icon: FileText, permission: 'read' },
  { name: 'links', label: 'Links', icon: Link, permission: 'manage_projects' },
];

export function ProjectTabs(): ReactNode {
  // Back leaves the project from every tab.
  return <Tabs backBehavior="none" screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { role } = useWorkspace();
  const { project } = useProject();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(0, insets.bottom - 6) }]}>
      {TABS.filter((tab) => hasPermission(role, tab.permission)).map(({ name, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, { projectId: project.id })}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text
              variant="tag"
              weight={isSelected ? 600 : 500}
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
}));
