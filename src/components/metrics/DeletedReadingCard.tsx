import type { ReactElement } from 'react';

import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';

export function DeletedReadingCard({ onBack }: { onBack(): void }): ReactElement {
  return (
    <Card isLeading>
      <EmptyState
        illustration="trash-outline"
        title="This reading is gone"
        message="It was deleted, or moved to another member."
      >
        <Button label="Go back" variant="tinted" onPress={onBack} />
      </EmptyState>
    </Card>
  );
}
