import type { ReactNode } from 'react';
import { memberOf } from '../../application/selectors/community';
import { Body } from '../../components/layout';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import { Obstacle } from './components/Obstacle';
import { SignInPrompt } from './components/SignInPrompt';
import { TodayCard } from './components/TodayCard';
import { onDemand } from './onDemand';

const Feed = onDemand('Feed');

export function CommunityScreen(): ReactNode {
  const member = useSelect(memberOf);
  if (member) return <Feed key={member.id} member={member} />;
  return (
    <Body>
      <Obstacle whenOffline={t('community.offline')} />
      <TodayCard />
      <SignInPrompt />
    </Body>
  );
}
