import { type ReactNode, useState } from 'react';
import type { DataHolder } from '../../../application/backup/dataHolder';
import { Row } from '../../../components/common';
import { t } from '../../../i18n';
import { beginRestore } from './restoreSteps';
import { type Step, StepSheet } from './StepSheet';

interface RestoreRowProps {
  data: DataHolder;
  detail?: string;
  onRestored?: () => void;
}

export function RestoreRow({ data, detail, onRestored }: RestoreRowProps): ReactNode {
  const [step, setStep] = useState<Step>();
  const [isChoosing, setIsChoosing] = useState(false);

  // The picker is slow to open, and fails when it is asked for twice.
  function begin(): void {
    if (isChoosing) return;
    setIsChoosing(true);
    void beginRestore(data, setStep, onRestored).finally(() => setIsChoosing(false));
  }

  return (
    <>
      <Row
        icon="refresh-outline"
        title={t('settings.restore.name')}
        detail={detail ?? t('settings.restore.about')}
        chevron
        onPress={begin}
      />
      {step && <StepSheet {...step} />}
    </>
  );
}
