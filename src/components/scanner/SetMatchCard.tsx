import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { SetMatch } from '../../domain/scanResult';
import { bindNumbersToUnits, describeSet } from '../../i18n/descriptions';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { ItemImage } from '../items/ItemImage';

/** The children follow the set's picture and name. */
export function SetMatchCard({ match, children }: PropsWithChildren<{ match: SetMatch }>) {
  const { t } = useTranslation();
  const { setNum, name, imageUrl, numParts, catalogSet } = match;
  return (
    <Card>
      <Row gap="md">
        <ItemImage seed={setNum} imageUrl={imageUrl} size={56} />
        <Column fills gap="xs">
          <AppText role="heading" variant="section" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {bindNumbersToUnits(describeSet(t, { setNum, themeName: catalogSet?.themeName, numParts }))}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
