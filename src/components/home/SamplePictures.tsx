import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import { SAMPLE_ASSETS, SAMPLE_NAMES, type SampleName } from '../../services/editor/samples';
import { useIsImporting } from '../../services/editor/useEditorState';
import { useEditorLauncher } from '../editor/useEditorLauncher';
import { Tile, TileSection } from './TileSection';

export function SamplePictures() {
  const { t } = useTranslation('home');
  return (
    <TileSection title={t('trySample')}>
      {SAMPLE_NAMES.map((sampleName) => (
        <SampleTile key={sampleName} sampleName={sampleName} />
      ))}
    </TileSection>
  );
}

function SampleTile({ sampleName }: { sampleName: SampleName }) {
  const { t } = useTranslation('home');
  const { editor } = useServices();
  const launchEditor = useEditorLauncher();
  const name = t(`sample.${sampleName}`);
  return (
    <Tile
      caption={name}
      aria-label={t('sampleLabel', { name })}
      disabled={useIsImporting(sampleName)}
      onPress={() => void launchEditor(editor.openSample(sampleName))}
    >
      <Image source={SAMPLE_ASSETS[sampleName]} alt="" style={styles.picture} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  // Enlarged so that the headline fills the tile.
  picture: { flex: 1, transform: [{ scale: 1.25 }] },
});
