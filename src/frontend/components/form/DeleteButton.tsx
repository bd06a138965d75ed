import { StackActions, useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { t } from '../../i18n';
import { type WordedOutcome, explain } from '../../i18n/explain';
import { type ButtonProps, FieldNote, IconButton } from '../common';
import { ConfirmSheet } from '../sheets';

export function TrashButton(button: { label?: string; onPress: () => void }): ReactNode {
  return <IconButton look="outlined" icon="trash-outline" label={t('common.delete')} {...button} />;
}

interface DeleteButtonProps extends PropsWithChildren {
  title: string;
  body: string;
  /** With an `onPress` of its own, it offers a step that has to come before deleting. */
  confirm: ButtonProps;
  alternative?: ButtonProps;
  onDelete: () => WordedOutcome;
}

/** Asks, deletes a screen's record, and returns to the tabs. A refusal shows in the sheet. */
export function DeleteButton({
  confirm,
  alternative,
  onDelete,
  children,
  ...words
}: DeleteButtonProps): ReactNode {
  const navigation = useNavigation();
  const [asking, setAsking] = useState<{ error?: string }>();

  function deleteAndLeave(): void {
    const outcome = onDelete();
    if (outcome.refused) setAsking({ error: explain(outcome) });
    else navigation.dispatch(StackActions.popTo('Tabs'));
  }

  const closingFirst = (button: ButtonProps): ButtonProps => ({
    ...button,
    onPress: () => {
      setAsking(undefined);
      button.onPress?.();
    },
  });

  return (
    <>
      <TrashButton onPress={() => setAsking({})} />
      {asking && (
        <ConfirmSheet
          {...words}
          confirm={closingFirst({ onPress: deleteAndLeave, ...confirm })}
          alternative={alternative && closingFirst(alternative)}
          onClose={() => setAsking(undefined)}
        >
          {children}
          <FieldNote collapses error={asking.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
