import type { IconName } from '../../../components/common';
import type { XpSource } from '../../../domain/xp/ledger';

export const SOURCE_ICONS: Record<XpSource, IconName> = {
  habit: 'flame',
  task: 'checkbox',
  focus: 'timer',
  challenge: 'trophy',
  achievement: 'ribbon',
};
