import { format } from 'date-fns';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/domain/units/quantity';

const MAX_VISIBLE_RECORDS = 12;

export interface ListedRecord {
  id: string;
  time: number | string;
  text: string;
}

/** The last records that an export destination received. */
export function RecordList({ records }: { records: ListedRecord[] }): ReactElement {
  return (
    <>
      <Text variant="labelStrong">{formatCount(records.length, 'record')}</Text>
      {records.slice(-MAX_VISIBLE_RECORDS).map(({ id, time, text }) => (
        <Row key={id} justify="space-between" gap={8}>
          <Text variant="caption">{text}</Text>
          <Text variant="caption" color="foregroundTertiary">
            {format(time, 'd MMM, HH:mm')}
          </Text>
        </Row>
      ))}
    </>
  );
}
