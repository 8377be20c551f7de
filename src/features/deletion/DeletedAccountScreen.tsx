import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { Footnote } from '@/components/ui/Footnote';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { formatCount } from '@/domain/units/quantity';
import { useAction } from '@/hooks/useAction';
import { useHouseholdSize } from '@/hooks/useHouseholdSize';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { CARD_GAP } from '@/theme/layout';

import { EraseCopyDialog } from './EraseCopyDialog';

const ERASE_MESSAGE = 'Its backup is gone. Erase what is left on this phone to start again.';

/** Offers to export and then erase this phone's copy of an account that the server has deleted. */
export function DeletedAccountScreen(): ReactElement {
  const { files } = usePlatform();
  const { account, csv, deletion } = useServices();
  const { canExportCopy } = useStore(deletion);
  const query = useHouseholdSize();
  const offersExport = canExportCopy && (query.data?.readingCount ?? 0) > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const exportReadings = useAction(() => csv.shareExport(null, {}), 'Couldn’t export. Try again.');
  useEffect(() => () => files.deleteSharedFiles(), [files]);

  return (
    <Screen>
      <Column fills justify="center" gap={CARD_GAP}>
        <QueryView query={query} skeletonHeights={[340]}>
          {({ memberCount, readingCount }) => (
            <Card isLeading>
              <EmptyState
                illustration="person-remove-outline"
                color="warning"
                title="This account was deleted"
                message={offersExport ? describeCopy(memberCount, readingCount) : ERASE_MESSAGE}
              >
                {offersExport && (
                  <Button
                    label="Export readings"
                    icon="share-outline"
                    isBusy={exportReadings.isPending}
                    onPress={exportReadings.run}
                  />
                )}
                <Button
                  label="Erase from this phone"
                  variant="destructive"
                  disabled={exportReadings.isPending}
                  onPress={() => setIsConfirming(true)}
                />
              </EmptyState>
            </Card>
          )}
        </QueryView>
        <Footnote>{account.email}</Footnote>
      </Column>
      {isConfirming && (
        <EraseCopyDialog
          reason="There is no backup any more."
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function describeCopy(memberCount: number, readingCount: number): string {
  const household = `${formatCount(memberCount, 'member')} and ${formatCount(readingCount, 'reading')}`;
  return `Its backup is gone, but this phone still has ${household}. Export them first if you want to keep them.`;
}
