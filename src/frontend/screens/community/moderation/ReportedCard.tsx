import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { ReportedPost } from '../../../../contract/schemas/posts';
import { Button, Card, Divider, IconButton } from '../../../components/common';
import { ConfirmSheet } from '../../../components/sheets';
import { t } from '../../../i18n';
import { arrange } from '../../../theme';
import { Fact } from '../components/Fact';
import { PostFace } from '../components/PostFace';
import { useOnline } from '../hooks/useOnline';
import { useVerdict } from '../queries/useVerdict';

const CHOICES = [
  { verdict: 'keep', look: 'secondary', icon: 'checkmark' },
  { verdict: 'hide', look: 'danger', icon: 'eye-off-outline' },
] as const;

export function ReportedCard({ post }: { post: ReportedPost }): ReactNode {
  const { nickname, reportCount, state } = post;
  const { sending, decide } = useVerdict(post);
  const [isAsking, setIsAsking] = useState(false);
  const disabled = !useOnline() || sending !== undefined;

  function suspend(): void {
    setIsAsking(false);
    decide('suspend');
  }

  const suspendButton = (
    <IconButton
      icon="person-remove-outline"
      color="muted"
      label={t('community.moderation.suspend.label', { nickname })}
      disabled={disabled}
      onPress={() => setIsAsking(true)}
    />
  );
  const place = t(`community.moderation.states.${state}`);
  return (
    <Card role="article" style={arrange.stack}>
      <PostFace post={post} control={suspendButton} />
      <Divider />
      <Fact
        icon="flag"
        color="bad"
        words={t('community.moderation.reports', { count: reportCount, place })}
      />
      <View style={arrange.tiles}>
        {CHOICES.map(({ verdict, ...look }) => (
          <Button
            key={verdict}
            {...look}
            small
            label={t(`community.moderation.${verdict}.label`, { nickname })}
            text={t(`community.moderation.${verdict}.text`)}
            busy={sending === verdict}
            disabled={disabled}
            onPress={() => decide(verdict)}
            style={arrange.fill}
          />
        ))}
      </View>
      {isAsking && (
        <ConfirmSheet
          title={t('community.moderation.suspend.title', { nickname })}
          body={t('community.moderation.suspend.body')}
          confirm={{ label: t('community.moderation.suspend.confirm'), onPress: suspend }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
