import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { join, signIn } from '../../../application/community/signIn';
import { Button, HeroCard, Segments, Text } from '../../../components/common';
import { useForm } from '../../../components/form/useForm';
import { FormBody, Screen } from '../../../components/layout';
import { t } from '../../../i18n';
import { EmailField, PasswordField } from '../components/fields';
import { SendButton } from '../components/SendButton';
import { useErrand } from '../hooks/useErrand';
import { BLANK_NEWCOMER, NewcomerFields } from './NewcomerFields';
import { PlatformSignIn } from './PlatformSignIn';

const MODES = ['returning', 'joining'] as const;

export function SignInScreen(): ReactNode {
  const navigation = useNavigation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('returning');
  const form = useForm({ email: '', password: '', ...BLANK_NEWCOMER });
  const errand = useErrand(form);
  const passwordInput = useRef<TextInput>(null);
  const isNew = mode === 'joining';

  function leave(): void {
    if (navigation.isFocused()) navigation.goBack();
  }
  const submit = (): Promise<void> =>
    errand.run((runtime) => (isNew ? join : signIn)(runtime, form.values), leave);

  function switchTo(other: typeof mode): void {
    setMode(other);
    // What was typed carries over, and the other form's complaints do not.
    form.set({});
    errand.dismiss();
  }

  return (
    <Screen title={t('community.title')}>
      <FormBody>
        <HeroCard>
          <Text role="heading" aria-level={2} kind="heading">
            {t(`community.signIn.${mode}.greeting`)}
          </Text>
          <Text kind="caption" color="onHero">
            {t('community.signIn.notBackup')}
          </Text>
        </HeroCard>
        <Segments
          equalWidths
          role="tab"
          label={t('community.prompt.action')}
          segments={MODES.map((value) => ({ value, label: t(`community.signIn.${value}.tab`) }))}
          value={mode}
          onChange={switchTo}
        />
        <EmailField
          {...form.field('email')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <PasswordField
          {...form.field('password')}
          ref={passwordInput}
          isNew={isNew}
          enterKeyHint={isNew ? 'done' : 'go'}
          onSubmitEditing={isNew ? undefined : submit}
        />
        {isNew && <NewcomerFields form={form} />}
        <SendButton errand={errand} label={t(`community.signIn.${mode}.send`)} onPress={submit} />
        {!isNew && (
          <Button
            small
            look="quiet"
            label={t('community.signIn.forgot')}
            onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
          />
        )}
        <PlatformSignIn onSignedIn={leave} />
      </FormBody>
    </Screen>
  );
}
