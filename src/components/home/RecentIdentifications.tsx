import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Identification } from '../../services/identifications/identification';
import { CropImage } from '../identifications/CropImage';
import { getResultsHref } from '../identifications/routes';
import { useIdentificationTitle } from '../identifications/useIdentificationTitle';
import { TextButton } from '../ui/TextButton';
import { Tile, TILE_COUNT, TileSection } from './TileSection';

export function RecentIdentifications({ identifications }: { identifications: Identification[] }) {
  const { t } = useTranslation('home');
  const router = useRouter();
  return (
    <TileSection
      title={t('recent')}
      action={<TextButton label={t('seeAll')} onPress={() => router.navigate('/history')} />}
    >
      {identifications.slice(0, TILE_COUNT).map((identification) => (
        <RecentTile key={identification.id} identification={identification} />
      ))}
    </TileSection>
  );
}

function RecentTile({ identification }: { identification: Identification }) {
  const router = useRouter();
  const title = useIdentificationTitle(identification);
  return (
    <Tile caption={title} onPress={() => router.navigate(getResultsHref(identification.id))}>
      <CropImage crop={identification.crop} style={StyleSheet.absoluteFill} />
    </Tile>
  );
}
