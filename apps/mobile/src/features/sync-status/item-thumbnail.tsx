import { RADII } from '@site-inspection/design/tokens';
import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ImageIcon from 'lucide-react-native/icons/image';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getFileUri } from '../../sync/media-paths';
import { Icon } from '../../ui/icon';
import { createStyleHook } from '../../ui/theme';
import type { UnsentItem } from './use-unsent-work';

const ICONS = { projects: HardHat, photos: ImageIcon, issues: Flag, measurements: Ruler, reports: FileText };

/** Reads the upload's own file, because the record of a photo in "Not sent" no longer exists. */
export function ItemThumbnail({ client, item }: UnsentItem): ReactNode {
  const styles = useStyles();
  if (item.upload?.table_name === 'photos')
    return (
      <Image
        source={getFileUri(client, item.upload.local_path)}
        recyclingKey={item.id}
        cachePolicy="none"
        style={styles.thumbnail}
      />
    );
  return (
    <View style={styles.thumbnail}>
      <Icon icon={ICONS[item.table]} color="textSecondary" />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: RADII.tag,
    backgroundColor: colors.fill,
  },
}));
