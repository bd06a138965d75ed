import type { ReactNode } from 'react';
import type { Post } from '../../../../contract/schemas/posts';
import { MenuSheet } from '../../../components/sheets';
import { t } from '../../../i18n';
import { useCanTakePart, useOnline } from '../hooks/useOnline';
import { useSafetyActions } from '../queries/useSafetyActions';

export function PostMenu({ post, onClose }: { post: Post; onClose: () => void }): ReactNode {
  const { report, block } = useSafetyActions();
  const isOnline = useOnline();
  const canTakePart = useCanTakePart();
  const author = { id: post.authorUid, nickname: post.nickname };
  const unlessOffline = (detail: string): string => (isOnline ? detail : t('refusals.offline'));
  return (
    <MenuSheet
      title={t('community.post.menu', author)}
      onClose={onClose}
      actions={[
        {
          icon: 'flag-outline',
          title: t('community.post.report'),
          detail: post.reportedByMe
            ? t('community.post.reported')
            : unlessOffline(t('community.post.reportDetail')),
          disabled: post.reportedByMe || !canTakePart,
          onPress: () => report(post),
        },
        {
          icon: 'ban-outline',
          title: t('community.post.block', author),
          titleColor: 'bad',
          detail: unlessOffline(t('community.post.blockDetail')),
          disabled: !isOnline,
          onPress: () => block(author),
        },
      ]}
    />
  );
}
