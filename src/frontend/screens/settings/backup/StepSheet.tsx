import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, Button, type ButtonProps, ProgressBar, Text } from '../../../components/common';
import { Sheet } from '../../../components/sheets';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';

export interface Step {
  title: string;
  body?: string;
  fault?: string;
  /** How much is done, from 0 to 1. */
  share?: number;
  details?: ReactNode;
  action?: ButtonProps;
  /** Absent once there is no turning back. */
  onCancel?: () => void;
}

/** One sheet for all the steps of a job, because iOS drops a sheet that opens while another is closing. */
export function StepSheet({ title, body, fault, share, details, action, onCancel }: Step): ReactNode {
  const formats = useFormats();
  const buttons = (
    <>
      {action && <Button {...action} />}
      <Button look="secondary" label={t('common.cancel')} disabled={!onCancel} onPress={onCancel} />
    </>
  );
  return (
    <Sheet title={title} onClose={() => onCancel?.()} footer={buttons}>
      {fault && <Banner isFault icon="alert-circle" text={fault} />}
      {body && <Text color="muted">{body}</Text>}
      {share !== undefined && (
        <View style={arrange.tightStack}>
          <Text kind="title" tabular>
            {formats.percent(share)}
          </Text>
          <ProgressBar thick label={title} value={Math.round(share * 100)} max={100} />
        </View>
      )}
      {details}
    </Sheet>
  );
}
