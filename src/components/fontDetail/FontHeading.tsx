import type { FontMatch } from '../../services/search/fontMatch';
import { FontBadges } from '../fonts/FontBadges';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function FontHeading({ font }: { font: FontMatch }) {
  return (
    <>
      <Text variant="title" role="heading">
        {font.name}
      </Text>
      <Row>
        <Text color="onSurfaceVariant">
          {font.styleName} · {font.publisher}
        </Text>
        <FontBadges font={font} />
      </Row>
    </>
  );
}
