import { useTranslation } from 'react-i18next';
import { LatinTextField } from '../ui/LatinTextField';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
}

export function PreviewTextField(props: Props) {
  const { t } = useTranslation('results');
  return (
    <LatinTextField label={t('previewText')} placeholder={t('previewPlaceholder')} {...props} />
  );
}
