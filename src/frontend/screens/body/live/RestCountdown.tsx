import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button, ProgressBar, Text } from '../../../components/common';
import { REST_STEP_SEC } from '../../../domain/body/exercises';
import type { LiveWorkout } from '../../../domain/body/records';
import { useNow } from '../../../hooks/useNow';
import { useSend, useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';

export function RestCountdown({ endsAt, seconds }: NonNullable<LiveWorkout['rest']>): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const { vibrate } = useServices();
  const leftMs = Math.min(endsAt - useNow(endsAt), seconds * 1000);
  const isOver = leftMs <= 0;
  const wasOver = useRef(isOver);

  useEffect(() => {
    if (isOver && !wasOver.current) {
      vibrate('success');
      AccessibilityInfo.announceForAccessibility(t('body.rest.over'));
    }
    wasOver.current = isOver;
  }, [isOver, vibrate]);

  if (isOver) return null;
  return (
    <View style={arrange.tightStack}>
      <View style={arrange.row}>
        <View accessible role="timer" style={arrange.fill}>
          <Text kind="section" color="accent">
            {t('body.rest.title')}
          </Text>
          <Text kind="title" tabular maxFontSizeMultiplier={1.2}>
            {formats.countdown(leftMs)}
          </Text>
        </View>
        <Button
          small
          look="secondary"
          label={t('body.rest.extend', { seconds: REST_STEP_SEC })}
          onPress={() => send({ type: 'rest/extend' })}
        />
        <Button
          small
          look="secondary"
          text={t('body.rest.skip')}
          label={t('body.rest.skipName')}
          onPress={() => send({ type: 'rest/skip' })}
        />
      </View>
      <ProgressBar label={t('body.rest.title')} value={Math.ceil(leftMs / 1000)} max={seconds} />
    </View>
  );
}
