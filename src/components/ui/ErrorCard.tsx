import type { ReactElement } from 'react';

import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

interface ErrorCardProps {
  title: string;
  onRetry(): void;
}

export function ErrorCard({ title, onRetry }: ErrorCardProps): ReactElement {
  return (
    <Card>
      <EmptyState
        illustration="alert-circle-outline"
        color="warning"
        title={title}
        message="Nothing was deleted. Try again, or restart Barefoot if it keeps happening."
      >
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </Card>
  );
}
