import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_GAP, RADIUS } from '@/theme/layout';
import { createStylesHook } from '@/theme/theme';

import { ErrorCard } from './ErrorCard';
import { Column } from './Flex';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch(): unknown };
  /** The heights of the placeholder cards that stand in while the query loads. */
  skeletonHeights?: number[];
  children(data: Data): ReactNode;
}

/** Renders the loading, error or loaded state of a query. */
export function QueryView<Data>({
  query,
  skeletonHeights = [140, 260],
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ErrorCard title="Couldn’t load this" onRetry={query.refetch} />;
  return query.data === undefined ? <Skeleton heights={skeletonHeights} /> : children(query.data);
}

export function Skeleton({ heights }: { heights: number[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label="Loading" accessible gap={CARD_GAP}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.placeholder, { height }]} />
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  placeholder: { borderRadius: RADIUS.card, backgroundColor: colors.surface, opacity: 0.6 },
}));
