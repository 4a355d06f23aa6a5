import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { FontMatch } from '../../services/search/fontMatch';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { LicenseBadge } from './LicenseBadge';

const DISPLAYED_STYLE_TAGS = ['script', 'stencil'] as const;

/** The font's style tags and license, followed by `children`. */
export function FontBadges({ font, children }: PropsWithChildren<{ font: FontMatch }>) {
  const { t } = useTranslation('results');
  return (
    <Row>
      {DISPLAYED_STYLE_TAGS.filter((tag) => font.styleTags.includes(tag)).map((tag) => (
        <Badge key={tag} label={t(`styleTag.${tag}`)} />
      ))}
      <LicenseBadge license={font.license} />
      {children}
    </Row>
  );
}
