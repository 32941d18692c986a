import { COLORS, RADII } from '@site-inspection/design/tokens';
import type { ShareLink } from '@site-inspection/domain/api/links';
import Copy from 'lucide-react-native/icons/copy';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { useProject } from '../projects/project-context';

export function LinkShareButtons({ link }: { link: ShareLink }): ReactNode {
  const { share } = useServices();
  const { project } = useProject();
  const [isCodeShown, setIsCodeShown] = useState(false);
  const sharing = useAction(() => share.shareUrl(link.url, project.name));
  const copying = useAction(async () => {
    await share.copyText(link.url);
    showToast('Link copied.');
  });
  return (
    <View style={styles.row}>
      <Button icon={Share} label="Share" onPress={sharing.run} style={styles.flexible} />
      <Button icon={Copy} label="Copy" variant="secondary" onPress={copying.run} style={styles.flexible} />
      <IconButton icon={QrCodeIcon} label="QR code" variant="secondary" onPress={() => setIsCodeShown(true)} />
      {isCodeShown && (
        <Sheet title="Scan to open" onClose={() => setIsCodeShown(false)}>
          <View accessible role="img" aria-label="QR code of the link" style={styles.code}>
            <SvgXml xml={renderSVG(link.url, { ecc: 'M', border: 0 })} width={216} height={216} />
          </View>
          <Text selectable variant="caption" color="textSecondary" align="center">
            {link.url}
          </Text>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  flexible: { flexGrow: 1 },
  // Scanners need a light margin, also in dark mode.
  code: { alignSelf: 'center', padding: 24, borderRadius: RADII.card, backgroundColor: COLORS.light.surface },
});
