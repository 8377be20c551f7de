import type { ReactElement } from 'react';

import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

const MESSAGES = {
  reading: 'It was deleted, or moved to another member.',
  member: 'They were deleted on another phone.',
};

interface DeletedItemCardProps {
  item: keyof typeof MESSAGES;
  onBack(): void;
}

export function DeletedItemCard({ item, onBack }: DeletedItemCardProps): ReactElement {
  return (
    <Card isLeading>
      <EmptyState
        illustration="trash-outline"
        title={`This ${item} is gone`}
        message={MESSAGES[item]}
      >
        <Button label="Go back" variant="tinted" onPress={onBack} />
      </EmptyState>
    </Card>
  );
}
