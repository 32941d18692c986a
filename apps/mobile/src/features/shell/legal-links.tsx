import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import { TextButton } from '../../ui/button';
import { useAction } from '../../ui/use-action';

/** The stores require these links beside a subscription offer and in the account settings. */
export function LegalLinks(): ReactNode {
  const { legalUrls, documents } = useServices();
  const { terms, privacyPolicy } = legalUrls;
  const openPage = useAction((url: string) => documents.openWebPage(url));
  if (!terms && !privacyPolicy) return null;
  return (
    <View style={styles.row}>
      {terms ? <TextButton label="Terms of use" onPress={() => openPage.run(terms)} /> : null}
      {privacyPolicy ? <TextButton label="Privacy policy" onPress={() => openPage.run(privacyPolicy)} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 28, paddingVertical: 12 },
});
