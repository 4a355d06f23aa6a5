import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';
import { useServices } from '../../services/context';
import type { EquivalentFont } from '../../services/search/fontMatch';
import type { ToastKey } from '../../services/toasts/createToasts';
import { isWebUrl } from '../../services/urls';

/** Actions that leave the app. Each reports its failure with a toast. */
export function useFontActions({ name, sourceUrl }: EquivalentFont) {
  const { showToast } = useServices().toasts;
  const hasWebPage = isWebUrl(sourceUrl);

  function copyText(text: string, successKey: ToastKey) {
    setStringAsync(text).then(
      () => showToast(successKey),
      () => showToast('copyFailed'),
    );
  }

  function shareFont() {
    // Android ignores Share's `url` option, so the link is part of the message.
    const message = hasWebPage ? `${name}\n${sourceUrl}` : name;
    Share.share({ message }).catch(() => showToast('shareFailed'));
  }

  function openWebPage() {
    openURL(sourceUrl).catch(() => showToast('linkFailed'));
  }

  return { copyText, shareFont, openWebPage: hasWebPage ? openWebPage : undefined };
}
