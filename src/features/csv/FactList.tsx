import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';

export type Fact = Required<Pick<ListRowProps, 'icon' | 'title' | 'subtitle'>>;

export function FactList({ title, facts }: { title: string; facts: Fact[] }): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {facts.map((fact) => (
          <ListRow key={fact.title} {...fact} />
        ))}
      </ListCard>
    </>
  );
}
