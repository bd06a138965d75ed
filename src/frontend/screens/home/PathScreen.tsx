import type { ReactNode } from 'react';
import { BelowFold } from '../../components/common';
import { Body } from '../../components/layout';
import { type FocusArea, homeOrder } from '../../domain/profile/profile';
import { useSelect } from '../../hooks/useSelect';
import type { Area } from '../../navigation/area';
import { bodyArea } from '../body/area';
import { financeArea } from '../finance/area';
import { focusArea } from '../focus/area';
import { habitsArea } from '../habits/area';
import { GoalTiles } from '../progress/components/GoalTiles';
import { LevelCard } from '../progress/components/LevelCard';
import { tasksArea } from '../tasks/area';
import { PlusMenu } from './components/PlusMenu';

const AREA_OF: Record<FocusArea, Area> = {
  habits: habitsArea,
  tasks: tasksArea,
  body: bodyArea,
  finance: financeArea,
};

const QUICK_ACTIONS = [tasksArea, habitsArea, focusArea, financeArea, bodyArea].flatMap(
  ({ quickAction }) => quickAction ?? [],
);

export function PathScreen(): ReactNode {
  const areas = useSelect(({ profile }) => homeOrder(profile.focusAreas));
  const [firstSection, ...otherSections] = areas.map((area) => {
    const AreaSection = AREA_OF[area].homeSection;
    return AreaSection && <AreaSection key={area} />;
  });
  return (
    <>
      <Body>
        <LevelCard />
        <GoalTiles />
        {firstSection}
        <BelowFold>{otherSections}</BelowFold>
      </Body>
      <PlusMenu shortcuts={QUICK_ACTIONS} />
    </>
  );
}
