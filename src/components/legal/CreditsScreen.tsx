import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Icon, ListRow, Page, PageBody, Text, TitleBar } from '@/design-system';

import { navigateBack } from '../navigation/navigateBack';

const SOURCES = [
  {
    key: 'googleMaps',
    name: 'Google Maps',
    icon: 'map',
    url: 'https://www.google.com/help/legalnotices_maps/',
  },
  {
    key: 'openStreetMap',
    name: 'OpenStreetMap',
    icon: 'layers',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { key: 'geoNames', name: 'GeoNames', icon: 'map-pin', url: 'https://www.geonames.org/' },
  { key: 'figtree', name: 'Figtree', icon: 'type', url: 'https://github.com/erikdkennedy/figtree' },
  { key: 'feather', name: 'Feather', icon: 'feather', url: 'https://feathericons.com/' },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <Page>
      <TitleBar title={t('credits.title')} onBack={navigateBack} />
      <PageBody className="gap-3">
        <Text tone="secondary">{t('credits.intro')}</Text>
        {SOURCES.map(({ key, name, icon, url }) => (
          <ListRow
            key={key}
            role="link"
            icon={icon}
            label={name}
            description={t(`credits.sources.${key}`)}
            trailing={<Icon name="external-link" size={18} tone="muted" />}
            onPress={() => void Linking.openURL(url)}
          />
        ))}
      </PageBody>
    </Page>
  );
}
