import { useRouter, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StateMessage, type StateDescription } from '../ui/StateMessage';

interface Props extends StateDescription {
  /** Home by default. */
  destination?: { label: string; href: Href };
}

/** Shown for a route whose content does not exist. */
export function MissingContentScreen({ destination, ...description }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const { label, href } = destination ?? { label: t('goHome'), href: '/' };
  return (
    <Screen>
      <ScreenHeader />
      <StateMessage {...description} />
      <ScreenFooter>
        <Button label={label} onPress={() => router.dismissTo(href)} />
      </ScreenFooter>
    </Screen>
  );
}
