import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, Button, type ButtonProps } from '../../../components/common';
import { t } from '../../../i18n';
import { type WordedRefusal, explain } from '../../../i18n/explain';
import { arrange } from '../../../theme';
import type { Errand } from '../hooks/useErrand';
import { useOnline } from '../hooks/useOnline';

export function FailureNotice({
  failure,
  onRetry,
}: {
  failure?: WordedRefusal | null;
  onRetry?: () => void;
}): ReactNode {
  if (!failure) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Banner isFault icon="alert-circle-outline" text={explain(failure)} action={action} />;
}

/** Why something cannot be sent, or was not. */
export function Obstacle({ failure }: Pick<Errand, 'failure'>): ReactNode {
  const isOnline = useOnline();
  return isOnline ? (
    <FailureNotice failure={failure} />
  ) : (
    <Banner icon="cloud-offline-outline" text={t('refusals.offline')} />
  );
}

interface SendButtonProps extends ButtonProps {
  errand: Pick<Errand, 'isBusy' | 'failure'>;
}

/** A form's main button, with whatever stands in its way right above it. */
export function SendButton({ errand, style, ...button }: SendButtonProps): ReactNode {
  const isOnline = useOnline();
  return (
    <View style={[arrange.stack, style]}>
      <Obstacle failure={errand.failure} />
      <Button {...button} busy={errand.isBusy} disabled={!isOnline} />
    </View>
  );
}
