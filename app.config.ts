import type { ConfigContext, ExpoConfig } from 'expo/config';

/** The address is baked into the bundle, so a release without one could never reach Community. */
export default function checkedConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease && !/^https:\/\/[^\s/]+\S*$/.test(process.env.EXPO_PUBLIC_SERVER_URL ?? '')) {
    throw new Error(
      'A release build needs EXPO_PUBLIC_SERVER_URL, the https:// address of your Community server.',
    );
  }
  return config;
}
