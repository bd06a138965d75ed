import type { ReactNode } from 'react';
import type { PlatformProof } from '../../../../contract/schemas/auth';
import { joinByPlatform } from '../../../application/community/signIn';
import { useForm } from '../../../components/form/useForm';
import { Sheet } from '../../../components/sheets';
import { t } from '../../../i18n';
import { SendButton } from '../components/SendButton';
import { useErrand } from '../hooks/useErrand';
import { BLANK_NEWCOMER, NewcomerFields } from './NewcomerFields';

interface NewcomerSheetProps {
  proof: PlatformProof;
  onJoined: () => void;
  onClose: () => void;
}

/** The last step for someone whom Apple or Google has vouched for and the server has not met. */
export function NewcomerSheet({ proof, onJoined, onClose }: NewcomerSheetProps): ReactNode {
  const form = useForm(BLANK_NEWCOMER);
  const errand = useErrand(form);

  function finish(): void {
    onClose();
    onJoined();
  }
  const submit = (): Promise<void> =>
    errand.run((runtime) => joinByPlatform(runtime, proof, form.values), finish);

  return (
    <Sheet
      title={t('community.signIn.chooseNickname')}
      onClose={onClose}
      footer={<SendButton errand={errand} label={t('community.signIn.joining.send')} onPress={submit} />}
    >
      <NewcomerFields form={form} />
    </Sheet>
  );
}
