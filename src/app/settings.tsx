import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { DefaultCategorySetting } from '../components/settings/DefaultCategorySetting';
import { DefaultPreviewTextSetting } from '../components/settings/DefaultPreviewTextSetting';
import { DeleteDataSetting } from '../components/settings/DeleteDataSetting';
import { InformationRow } from '../components/settings/InformationRow';
import { SettingsSection } from '../components/settings/SettingsSection';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Text } from '../components/ui/Text';
import { spacing } from '../components/ui/theme';

export default function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <ScreenHeader />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text variant="title" role="heading">
          {t('title')}
        </Text>
        <SettingsSection title={t('defaults')}>
          <DefaultCategorySetting />
          <Divider />
          <DefaultPreviewTextSetting />
        </SettingsSection>
        <SettingsSection title={t('privacy')}>
          <InformationRow title={t('photos.title')} text={t('photos.text')} />
          <Divider />
          <DeleteDataSetting />
        </SettingsSection>
        <SettingsSection title={t('about')}>
          <InformationRow title={t('latin.title')} text={t('latin.text')} />
          <Divider />
          <InformationRow title={t('copyright.title')} text={t('copyright.text')} />
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
