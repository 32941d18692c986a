import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useAction } from '../../ui/use-action';

/** The stores require these links beside a subscription offer and in the account settings. */
export function LegalLinks(): ReactNode {
  const { legalUrls, documents } = useServices();
  const opening = useAction((url: string) => documents.openWebPage(url));
  const links = [
    { label: 'Terms of use', url: legalUrls.terms },
    { label: 'Privacy policy', url: legalUrls.privacyPolicy },
  ];
  return (
    <View style={styles.row}>
      {links.map(({ label, url }) =>
        url ? (
          <Touchable key={label} role="link" hitSlop={15} onPress={() => opening.run(url)}>
            <Text variant="caption" weight={500} color="textSecondary" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 28, paddingVertical: 15 },
  label: { textDecorationLine: 'underline' },
});
