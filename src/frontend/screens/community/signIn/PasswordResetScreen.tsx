import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { RESET_CODE } from '../../../../contract/limits';
import { requestResetCode, resetPassword } from '../../../application/community/signIn';
import { Banner, Button, Field, Text } from '../../../components/common';
import { announce } from '../../../components/feedback/snack';
import { useForm } from '../../../components/form/useForm';
import { FormBody, Screen } from '../../../components/layout';
import { t } from '../../../i18n';
import type { RouteProps } from '../../../navigation/area';
import { arrange } from '../../../theme';
import { EmailField, PasswordField } from '../components/fields';
import { SendButton } from '../components/SendButton';
import { useErrand } from '../hooks/useErrand';

export function PasswordResetScreen({ route }: RouteProps<'PasswordReset'>): ReactNode {
  const navigation = useNavigation();
  const form = useForm({ email: route.params.email, code: '', password: '' });
  const errand = useErrand(form);
  const [isMailed, setIsMailed] = useState(false);

  function finish(): void {
    announce(t('community.reset.done'));
    // The reset has signed the member in, so the sign-in screen under this one closes too.
    if (navigation.isFocused()) navigation.dispatch(StackActions.pop(2));
  }

  const submit = (): Promise<void> =>
    isMailed
      ? errand.run((runtime) => resetPassword(runtime, form.values), finish)
      : errand.run(
          (runtime) => requestResetCode(runtime, form.values.email),
          () => setIsMailed(true),
        );

  function startOver(): void {
    form.set({ code: '' });
    errand.dismiss();
    setIsMailed(false);
  }

  return (
    <Screen
      title={t('community.reset.title')}
      actions={
        <SendButton
          errand={errand}
          label={t(isMailed ? 'community.reset.confirm' : 'community.reset.send')}
          onPress={submit}
          style={arrange.fill}
        />
      }
    >
      {isMailed ? (
        <FormBody>
          <Banner
            icon="mail-outline"
            text={t('community.reset.sent', { email: form.values.email.trim(), minutes: RESET_CODE.minutes })}
          />
          <Field
            {...form.field('code')}
            autoFocus
            label={t('community.reset.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <PasswordField
            {...form.field('password')}
            isNew
            label={t('community.reset.password')}
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <Text kind="caption" color="muted">
            {t('community.reset.others')}
          </Text>
          <Button small look="quiet" label={t('community.reset.again')} onPress={startOver} />
        </FormBody>
      ) : (
        <FormBody>
          <Text color="muted">{t('community.reset.ask')}</Text>
          <EmailField {...form.field('email')} autoFocus enterKeyHint="send" onSubmitEditing={submit} />
        </FormBody>
      )}
    </Screen>
  );
}
