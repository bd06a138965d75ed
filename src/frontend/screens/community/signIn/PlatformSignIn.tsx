import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlatformAttempt, PlatformProof } from '../../../../contract/schemas/auth';
import { askProvider, signInByPlatform, startPlatformSignIn } from '../../../application/community/signIn';
import { Button, Divider, Text } from '../../../components/common';
import { useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { arrange, extent, radius } from '../../../theme';
import { Obstacle } from '../components/Obstacle';
import { useErrand } from '../hooks/useErrand';
import { KEYS } from '../queries/client';
import { useServerData } from '../queries/useServerData';
import { NewcomerSheet } from './NewcomerSheet';

const rule = (
  <View style={arrange.fill}>
    <Divider />
  </View>
);

/** Apple on an iPhone and Google on Android, and nothing where the server has not set that one up. */
export function PlatformSignIn({ onSignedIn }: { onSignedIn: () => void }): ReactNode {
  const { platformIdentity } = useServices();
  const about = useServerData(KEYS.about, (api) => api.about());
  const errand = useErrand();
  const [newcomer, setNewcomer] = useState<PlatformProof>();
  if (!about.data?.providers.includes(platformIdentity.provider)) return null;

  // The button stays free during this wait, because a page in the browser can be left without a word.
  async function visitProvider(attempt: PlatformAttempt): Promise<void> {
    const proof = await askProvider(platformIdentity, attempt);
    if (proof === null) return;
    await errand.run(
      (runtime) => signInByPlatform(runtime, proof),
      (unmet) => (unmet ? setNewcomer(unmet) : onSignedIn()),
    );
  }
  const start = (): Promise<void> => errand.run(startPlatformSignIn, visitProvider);

  return (
    <>
      <View style={arrange.row}>
        {rule}
        <Text kind="caption" color="muted">
          {t('community.signIn.or')}
        </Text>
        {rule}
      </View>
      {platformIdentity.provider === 'apple' ? (
        <AppleAuthenticationButton
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={AppleAuthenticationButtonStyle.WHITE}
          cornerRadius={radius.control}
          aria-label={t('community.signIn.apple')}
          onPress={start}
          style={[styles.apple, errand.isBusy && styles.waiting]}
        />
      ) : (
        <Button
          look="secondary"
          icon="logo-google"
          label={t('community.signIn.google')}
          busy={errand.isBusy}
          onPress={start}
        />
      )}
      {errand.failure && <Obstacle failure={errand.failure} />}
      {newcomer && (
        <NewcomerSheet proof={newcomer} onJoined={onSignedIn} onClose={() => setNewcomer(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  apple: { width: '100%', height: extent.control },
  waiting: { opacity: 0.4 },
});
