import type { ReactNode } from 'react';
import { Button } from '../../../components/common';
import { Sheet } from '../../../components/sheets';
import type { LoggedSet } from '../../../domain/body/records';
import { useSend, useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { SetDials, useSetForm } from './SetDials';

interface CorrectionSheetProps {
  index: number;
  logged: LoggedSet;
  timed: boolean;
  onClose: () => void;
}

export function CorrectionSheet({ index, logged, timed, onClose }: CorrectionSheetProps): ReactNode {
  const send = useSend();
  const { marks } = useServices().region;
  const form = useSetForm();

  function correct(): void {
    if (form.accepts(send({ type: 'set/correct', index, typed: form.values, marks }))) onClose();
  }

  function takeBack(): void {
    onClose();
    send({ type: 'set/remove', index });
  }

  const buttons = (
    <>
      <Button label={t('common.save')} onPress={correct} />
      <Button look="danger" label={t('body.set.remove')} onPress={takeBack} />
    </>
  );
  return (
    <Sheet title={t('body.set.numbered', { number: index + 1 })} footer={buttons} onClose={onClose}>
      <SetDials form={form} shown={logged} timed={timed} />
    </Sheet>
  );
}
