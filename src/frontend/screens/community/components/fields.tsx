import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { NICKNAME_LENGTH, PASSWORD_LENGTH } from '../../../../contract/limits';
import { Field, type FieldProps, IconButton } from '../../../components/common';
import { t } from '../../../i18n';
import { space } from '../../../theme';

/** Takes the focus with its error, which scrolls both into view on a small screen. */
function AccountField({ ref, ...field }: FieldProps): ReactNode {
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);
  useEffect(() => {
    if (field.error) input.current?.focus();
  }, [field.error]);
  return <Field ref={input} autoCapitalize="none" autoCorrect={false} {...field} />;
}

export function EmailField(field: Partial<FieldProps>): ReactNode {
  return (
    <AccountField label={t('community.signIn.email')} inputMode="email" autoComplete="email" {...field} />
  );
}

export function PasswordField({ isNew, ...field }: Partial<FieldProps> & { isNew: boolean }): ReactNode {
  const [isShown, setIsShown] = useState(false);
  const eye = (
    <IconButton
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      color="muted"
      label={t(isShown ? 'community.signIn.hidePassword' : 'community.signIn.showPassword')}
      onPress={() => setIsShown(!isShown)}
      style={styles.eye}
    />
  );
  return (
    <AccountField
      label={t('community.signIn.password')}
      hint={isNew ? t('community.signIn.passwordHint', PASSWORD_LENGTH) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isShown}
      suffix={eye}
      {...field}
    />
  );
}

export function NicknameField(field: Partial<FieldProps>): ReactNode {
  return (
    <AccountField
      label={t('community.signIn.nickname')}
      hint={t('community.signIn.nicknameHint', NICKNAME_LENGTH)}
      autoComplete="off"
      {...field}
    />
  );
}

const styles = StyleSheet.create({ eye: { marginRight: -space.md } });
