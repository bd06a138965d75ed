import type { ReactNode } from 'react';
import { changeNickname } from '../../../application/community/account';
import { announce } from '../../../components/feedback/snack';
import { useForm } from '../../../components/form/useForm';
import { Sheet } from '../../../components/sheets';
import { t } from '../../../i18n';
import { NicknameField } from '../components/fields';
import { SendButton } from '../components/SendButton';
import { useErrand } from '../hooks/useErrand';

export function NicknameSheet({ nickname, onClose }: { nickname: string; onClose: () => void }): ReactNode {
  const form = useForm({ nickname });
  const errand = useErrand(form);

  function finish(): void {
    onClose();
    announce(t('community.account.renamed'));
  }
  const submit = (): Promise<void> =>
    errand.run((runtime) => changeNickname(runtime, form.values.nickname), finish);

  return (
    <Sheet
      title={t('community.signIn.chooseNickname')}
      onClose={onClose}
      footer={<SendButton errand={errand} label={t('common.save')} onPress={submit} />}
    >
      <NicknameField {...form.field('nickname')} autoFocus enterKeyHint="done" onSubmitEditing={submit} />
    </Sheet>
  );
}
