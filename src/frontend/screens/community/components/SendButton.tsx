import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/common';
import { arrange } from '../../../theme';
import type { Errand } from '../hooks/useErrand';
import { useOnline } from '../hooks/useOnline';
import { Obstacle } from './Obstacle';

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
