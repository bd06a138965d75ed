import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, HeroCard, IconTile, Text } from '../../components/common';
import { Body, Screen } from '../../components/layout';
import { t } from '../../i18n';
import { arrange } from '../../theme';

const PLACES = [
  { place: 'phone', icon: 'phone-portrait' },
  { place: 'system', icon: 'cloud' },
  { place: 'files', icon: 'archive' },
  { place: 'server', icon: 'people' },
] as const;

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title={t('settings.privacy.title')}>
      <Body>
        <HeroCard>
          <Text kind="title">{t('settings.privacy.headline')}</Text>
          <Text color="onHero">{t('settings.privacy.intro')}</Text>
        </HeroCard>
        {PLACES.map(({ place, icon }) => (
          <Card key={place}>
            <View style={arrange.row}>
              <IconTile name={icon} />
              <Text role="heading" aria-level={2} kind="strong" style={arrange.fill}>
                {t(`settings.privacy.${place}.title`)}
              </Text>
            </View>
            <Text color="muted">{t(`settings.privacy.${place}.body`)}</Text>
          </Card>
        ))}
      </Body>
    </Screen>
  );
}
