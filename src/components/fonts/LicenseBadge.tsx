import { useTranslation } from 'react-i18next';
import type { License } from '../../services/search/fontMatch';
import { Badge } from '../ui/Badge';
import type { Tone } from '../ui/theme';

const LICENSE_TONES: Record<License, Tone> = {
  free: 'success',
  freemium: 'warning',
  commercial: 'inverse',
  google: 'info',
};

export function LicenseBadge({ license }: { license: License }) {
  const { t } = useTranslation('results');
  return <Badge label={t(`license.${license}`)} tone={LICENSE_TONES[license]} />;
}
