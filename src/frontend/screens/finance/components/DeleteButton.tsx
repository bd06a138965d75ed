import { StackActions, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import type { Action } from '../../../application/actions';
import { type ButtonProps, FieldNote, IconButton } from '../../../components/common';
import { ConfirmSheet } from '../../../components/sheets';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';

export function TrashButton({ onPress }: { onPress: () => void }): ReactNode {
  return <IconButton look="outlined" icon="trash-outline" label={t('common.delete')} onPress={onPress} />;
}

interface DeleteButtonProps extends PropsWithChildren {
  title: string;
  body: string;
  /** With an `onPress` of its own, it offers a step that has to come before deleting. */
  confirm: ButtonProps;
  action: Action;
}

/** Asks, deletes an editor's record, and leaves the editor. */
export function DeleteButton({ confirm, action, children, ...words }: DeleteButtonProps): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const [asking, setAsking] = useState<{ error?: string }>();

  function goAhead(): void {
    setAsking(undefined);
    if (confirm.onPress) return confirm.onPress();
    const outcome = send(action);
    if (outcome.refused) setAsking({ error: explain(outcome) });
    else navigation.dispatch(StackActions.popTo('Tabs'));
  }

  return (
    <>
      <TrashButton onPress={() => setAsking({})} />
      {asking && (
        <ConfirmSheet
          {...words}
          confirm={{ ...confirm, onPress: goAhead }}
          onClose={() => setAsking(undefined)}
        >
          {children}
          <FieldNote collapses error={asking.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
