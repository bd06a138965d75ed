import type { DataHolder } from '../../../application/backup/dataHolder';
import type { CheckedBackup } from '../../../application/backup/inspectBackup';
import { summariseRestore } from '../../../application/backup/summary';
import { announce } from '../../../components/feedback/snack';
import { isRefusal } from '../../../domain/common/refusal';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';
import type { ChosenFile } from '../../../services/types/files';
import { BackupContents } from './BackupContents';
import { Cancelled, type ShowStep, showProgress } from './job';

/** Choose a file, check it, ask, replace. Settles once the first file has been checked. */
export function beginRestore(data: DataHolder, show: ShowStep, onRestored?: () => void): Promise<void> {
  const { clock, files, photos } = data.services;
  let file: ChosenFile | null = null;

  function close(): void {
    show();
    file?.release();
  }

  const showFault = (title: string, fault: string, label: string, retry: () => Promise<void>): void =>
    show({
      title,
      fault,
      body: t('settings.restore.unchanged'),
      action: { label, onPress: () => void retry() },
      onCancel: close,
    });

  const turnDown = (fault: string): void =>
    showFault(t('settings.restore.refused'), fault, t('settings.restore.another'), chooseFile);

  async function chooseFile(): Promise<void> {
    try {
      file?.release();
      file = await files.choose();
      await (file ? check(file) : close());
    } catch (error) {
      if (error instanceof Cancelled) close();
      else turnDown(t('settings.restore.unopened'));
    }
  }

  async function check(chosen: ChosenFile): Promise<void> {
    const report = showProgress(
      show,
      { title: t('settings.restore.checking'), body: t('settings.restore.checkingAbout') },
      true,
    );
    const { inspectBackup } = await import('../../../application/backup');
    const backup = await inspectBackup(chosen, report);
    if (isRefusal(backup)) return turnDown(explain(backup));

    const summary = summariseRestore(backup, data.current(), await photos.list());
    const replaces = summary.onPhone !== undefined || !data.isReadable;
    show({
      title: t('settings.restore.ask'),
      body: replaces
        ? t(`settings.restore.${data.isReadable ? 'replaces' : 'replacesUnreadable'}`)
        : undefined,
      details: (
        <BackupContents backup={backup} summary={summary} today={clock.wallClockAt(clock.now()).day} />
      ),
      action: {
        look: replaces ? 'danger' : 'primary',
        label: t(`settings.restore.${replaces ? 'confirmReplace' : 'confirm'}`),
        onPress: () => void replaceWith(backup),
      },
      onCancel: close,
    });
  }

  async function replaceWith(backup: CheckedBackup): Promise<void> {
    const report = showProgress(
      show,
      { title: t('settings.restore.restoring'), body: t('settings.restore.restoringAbout') },
      false,
    );
    try {
      const { restoreBackup } = await import('../../../application/backup');
      await restoreBackup(backup, data, report);
    } catch {
      return showFault(
        t('settings.restore.failed'),
        t('settings.restore.failedAbout'),
        t('common.retry'),
        () => replaceWith(backup),
      );
    }
    announce(t('settings.restore.done'));
    close();
    onRestored?.();
  }

  return chooseFile();
}
