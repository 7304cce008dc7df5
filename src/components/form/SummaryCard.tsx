import type { PropsWithChildren, ReactNode } from 'react';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Stack';

interface SummaryCardProps {
  image: ReactNode;
  name: string;
  description: string;
}

/** The catalog entry that an editor describes. The children are its controls. */
export function SummaryCard({ image, name, description, children }: PropsWithChildren<SummaryCardProps>) {
  return (
    <Card>
      <Row gap="md">
        {image}
        <Column fills gap="xs">
          <AppText variant="bodyStrong" numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        </Column>
        {children}
      </Row>
    </Card>
  );
}
