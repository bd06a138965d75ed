import type { ReactNode } from 'react';
import { postChoices, shareableTitles, todaysStats } from '../../../application/selectors/community';
import { Rows, Section, Text } from '../../../components/common';
import { toggled } from '../../../domain/common/lists';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { CheckRow } from '../components/CheckRow';
import { statLine } from '../components/statFacts';
import { useChoose } from './useChoose';

export function StatsChoice(): ReactNode {
  const formats = useFormats();
  const choose = useChoose();
  const stats = useSelect(todaysStats);
  const withStats = useSelect((state) => postChoices(state).withStats);
  return (
    <Rows>
      <CheckRow
        title={t('community.compose.stats')}
        detail={statLine(stats, formats)}
        checked={withStats}
        onPress={() => choose({ withStats: !withStats })}
      />
    </Rows>
  );
}

export function TitleChoice(): ReactNode {
  const choose = useChoose();
  const offered = useSelect(shareableTitles);
  const picked = useSelect((state) => postChoices(state).titles);
  return (
    <Section title={t('community.compose.titles')}>
      <Text kind="caption" color="muted">
        {t(offered.length > 0 ? 'community.compose.titlesNote' : 'community.compose.noTitles')}
      </Text>
      {offered.length > 0 && (
        <Rows>
          {offered.map((title) => (
            <CheckRow
              key={title}
              title={title}
              checked={picked.includes(title)}
              onPress={() => choose({ titles: toggled(picked, title) })}
            />
          ))}
        </Rows>
      )}
    </Section>
  );
}
