import path from 'node:path';
import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

/** The app's own config, with the development client. */
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(path.join(projectRoot, '../../apps/mobile'));
  const { _internal, ...appConfig } = exp;
  return { ...appConfig, plugins: [...(appConfig.plugins ?? []), 'expo-dev-client'] };
}
