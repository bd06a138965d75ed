import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { NICKNAME_LENGTH, PASSWORD_LENGTH } from '../../../../contract/limits';
import { Field, type FieldProps, IconButton } from '../../../components/common';
import { t } from '../../../i18n';
import { space } from '../../../theme';

function AccountField(field: FieldProps): ReactNode {
  return <Field autoCapitalize="none" autoCorrect={false} {...field} />;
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
