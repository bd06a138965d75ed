import type { ReactNode } from 'react';
import { View } from 'react-native';
import { levelOf } from '../../../application/selectors/rewards';
import { ProgressBar, Text } from '../../../components/common';
import { useSelectSoon } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';

export function LevelBar(): ReactNode {
  const formats = useFormats();
  const { level, into, needed } = useSelectSoon(levelOf);
  return (
    <>
      {/* A new level gets a new bar, or the old one would be seen draining. */}
      <ProgressBar key={level} thick label={t('progress.levelBar')} value={into} max={needed} />
      <View style={arrange.spread}>
        <Text kind="caption" color="onHero" style={arrange.shrink}>
          {t('progress.intoLevel', { into: formats.number(into), needed: formats.number(needed) })}
        </Text>
        <Text kind="caption" color="onHero" style={arrange.shrink}>
          {t('progress.toNextLevel', { xp: formats.number(needed - into), level: level + 1 })}
        </Text>
      </View>
    </>
  );
}
