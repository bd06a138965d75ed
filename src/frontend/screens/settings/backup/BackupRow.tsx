import { type ReactNode, useRef, useState } from 'react';
import { type IconName, Row } from '../../../components/common';
import { announce } from '../../../components/feedback/snack';
import type { BackupKind } from '../../../domain/backup/records';
import { type RuntimeWithServices, useRuntime } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { Cancelled, type ShowStep, showProgress } from './job';
import { type Step, StepSheet } from './StepSheet';

async function makeBackup(
  kind: BackupKind,
  runtime: RuntimeWithServices,
  show: ShowStep,
  retry: () => void,
): Promise<void> {
  const { store, services } = runtime;
  const report = showProgress(
    show,
    { title: t('settings.backup.making'), body: t('settings.backup.makingAbout') },
    true,
  );
  const state = store.getState();
  try {
    const { shareBackup } = await import('../../../application/backup');
    // Ours closes first: on iOS, a sheet closed under the share sheet stays behind and takes every tap.
    await shareBackup(kind, state, services, report, () => show());
  } catch (error) {
    if (error instanceof Cancelled) return show();
    return show({
      title: t('settings.backup.failed'),
      fault: t('settings.backup.failedAbout'),
      action: { label: t('common.retry'), onPress: retry },
      onCancel: () => show(),
    });
  }
  store.send({ type: 'backup/note', kind, day: state.today });
  // A share sheet does not tell whether the file was kept, so the person can.
  announce(t('settings.backup.made'), {
    label: t('settings.backup.notKept'),
    onPress: () => store.send({ type: 'backup/note', kind, day: state.lastBackups[kind] }),
  });
}

export function BackupRow({ kind, icon }: { kind: BackupKind; icon: IconName }): ReactNode {
  const runtime = useRuntime();
  const [step, setStep] = useState<Step>();
  const isUnderWay = useRef(false);

  // The row can be reached in the moment between the two sheets.
  function begin(): void {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    void makeBackup(kind, runtime, setStep, begin).finally(() => (isUnderWay.current = false));
  }

  return (
    <>
      <Row
        icon={icon}
        title={t(`settings.backup.${kind}.name`)}
        detail={t(`settings.backup.${kind}.about`)}
        chevron
        onPress={begin}
      />
      {step && <StepSheet {...step} />}
    </>
  );
}
