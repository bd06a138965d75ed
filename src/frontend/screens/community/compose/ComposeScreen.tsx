import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_POST_LENGTH } from '../../../../contract/limits';
import type { Post } from '../../../../contract/schemas/posts';
import { publishPost } from '../../../application/community/publishPost';
import { openDraft, postChoices, todaysPost } from '../../../application/selectors/community';
import { Field } from '../../../components/common';
import { announce, offerUndo } from '../../../components/feedback/snack';
import { TrashButton } from '../../../components/form/DeleteButton';
import { FormBody, Screen } from '../../../components/layout';
import { checkLength } from '../../../domain/text/typedText';
import { useSend, useServices } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';
import { arrange } from '../../../theme';
import { SendButton } from '../components/SendButton';
import { useErrand } from '../hooks/useErrand';
import { useServerCache } from '../queries/client';
import { showInFeed } from '../queries/feed';
import { StatsChoice, TitleChoice } from './Attachments';
import { useChoose } from './useChoose';

function DiscardDraft({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const send = useSend();
  const choose = useChoose();
  const draft = useSelect(openDraft);
  if (!draft) return null;

  const discard = (): void => {
    send({ type: 'community/dropDraft' });
    offerUndo(t('community.compose.discarded'), () => choose(draft));
    onDiscard();
  };
  return <TrashButton label={t('community.compose.discard')} onPress={discard} />;
}

export function ComposeScreen(): ReactNode {
  const navigation = useNavigation();
  const { vibrate } = useServices();
  const client = useServerCache();
  const choose = useChoose();
  const errand = useErrand();
  const text = useSelect((state) => postChoices(state).text);
  const mode = useSelect((state) => (todaysPost(state) ? 'editing' : 'writing'));
  // Any other failure shows by the button, since a long text can push the field's own line out of view.
  const textFailure = errand.failure?.refused === 'required' ? errand.failure : undefined;

  function finish(post: Post): void {
    showInFeed(client, post);
    vibrate('success');
    announce(t(`community.compose.${mode}.done`));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t(`community.compose.${mode}.title`)}
      trailing={<DiscardDraft onDiscard={errand.dismiss} />}
      actions={
        <SendButton
          errand={textFailure ? { isBusy: false } : errand}
          label={t(`community.compose.${mode}.send`)}
          onPress={() => errand.run(publishPost, finish)}
          style={arrange.fill}
        />
      }
    >
      <FormBody>
        <Field
          multiline
          autoFocus={text === ''}
          label={t('community.today.ask')}
          placeholder={t('community.compose.textHint')}
          hint={t('community.compose.audience')}
          error={explain(checkLength(text, MAX_POST_LENGTH, 'text') ?? textFailure)}
          limit={MAX_POST_LENGTH}
          countFrom={0}
          value={text}
          onChangeText={(typed) => {
            choose({ text: typed });
            errand.dismiss();
          }}
          style={styles.text}
        />
        <StatsChoice />
        <TitleChoice />
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 138 } });
