import { COLORS, RADII } from '@site-inspection/design/tokens';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TextButton } from '../../ui/button';
import { Header, HEADER_HEIGHT } from '../../ui/header';
import { Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';

const MIN_HEIGHT_FOR_LOGO = 700;

interface AuthPageProps {
  title: string;
  subtitle: string;
  hasBackButton: boolean;
  alternative?: { question: string; label: string; onPress: () => void };
  children: ReactNode;
}

/** The layout of Sign in and Sign up. */
export function AuthPage({ title, subtitle, hasBackButton, alternative, children }: AuthPageProps): ReactNode {
  const hasLogo = useWindowDimensions().height >= MIN_HEIGHT_FOR_LOGO && !hasBackButton;
  return (
    <Screen>
      {hasBackButton && <Header />}
      <ScrollContent>
        <View style={styles.form}>
          {hasLogo && (
            <View aria-hidden style={styles.logo}>
              <Scan size={40} color={COLORS.light.onAccent} strokeWidth={1.6} />
              <View style={styles.logoPin}>
                <MapPin size={20} color={COLORS.light.onAccent} strokeWidth={2.8} />
              </View>
            </View>
          )}
          <View style={styles.heading}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text variant="headline" weight={400} color="textSecondary">
              {subtitle}
            </Text>
          </View>
          {children}
        </View>
        {alternative && (
          <View style={styles.alternative}>
            <Text color="textSecondary">{alternative.question}</Text>
            <TextButton label={alternative.label} onPress={alternative.onPress} />
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: 16, paddingHorizontal: 8 },
  logo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 60,
    marginTop: HEADER_HEIGHT - 8,
    marginBottom: 8,
    borderRadius: RADII.card,
    backgroundColor: COLORS.light.accent,
  },
  logoPin: { position: 'absolute' },
  heading: { gap: 8, marginBottom: 8 },
  alternative: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});
