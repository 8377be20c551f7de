import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { sumStatusCounts } from '@/domain/import/duplicates';
import { calculateSum } from '@/domain/math/statistics';
import { formatCount } from '@/domain/units/quantity';
import { RestoreNotice } from '@/features/backup';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';

import { HiddenNumbersNotice } from './HiddenNumbersNotice';
import { ImportPage } from './ImportPage';
import { PersonCard } from './PersonCard';
import { ProgressCard } from './ProgressCard';
import type { ImportOutcome } from './resultMessages';
import { type PreviewSource, SummaryCard } from './SummaryCard';
import { useCancellableAction } from './useCancellableAction';
import { useHiddenMember } from './useHiddenMember';
import { usePersonMappings } from './usePersonMappings';

interface PreviewStepProps extends PropsWithChildren {
  source: PreviewSource;
  onChangeSource(): void;
  onImported(outcome: ImportOutcome): void;
}

/** The preview of any source. `children` describe what the source left out. */
export function PreviewStep({
  source,
  onChangeSource,
  onImported,
  children,
}: PreviewStepProps): ReactElement {
  const { haptics } = usePlatform();
  const { csv } = useServices();
  const isRestorePending = useIsRestorePending();
  const mappings = usePersonMappings(source.people);
  const hiddenMember = useHiddenMember(...mappings.map(({ possibleOwners }) => possibleOwners));
  const [includesPossibleDuplicates, setIncludesPossibleDuplicates] = useState(false);

  const assignments = mappings
    .map(({ member, person }) => member && { memberId: member.id, rows: person.rows })
    .filter((assignment) => assignment !== null);
  const skippedPeople = mappings
    .filter(({ member }) => !member)
    .map(({ title, person }) => ({ title, readingCount: person.rows.length }));
  const counts = sumStatusCounts(
    mappings.map((mapping) => mapping.counts).filter((item) => item !== null),
  );
  const addedCount = counts.new + (includesPossibleDuplicates ? counts.possibleDuplicate : 0);
  const hasMember = assignments.length > 0;

  const importRows = useCancellableAction(async (options) => {
    const { importSource, name: sourceName, skippedRowCount } = source;
    const request = { importSource, sourceName, assignments, includesPossibleDuplicates };
    const result = await csv.importRows(request, options);
    const memberIds = assignments.map(({ memberId }) => memberId);
    haptics.playSuccess();
    onImported({ ...result, memberIds, skippedPeople, skippedRowCount });
  }, 'Couldn’t import. Nothing was added, so you can try again.');

  if (importRows.percent !== null) {
    return (
      <ImportPage unfinishedWork="import">
        <ProgressCard
          title={`Importing ${formatCount(addedCount, 'reading')}`}
          message="Stay on this screen until it finishes. If you cancel, nothing is added."
          percent={importRows.percent}
          onCancel={importRows.cancel}
        />
      </ImportPage>
    );
  }
  const footer = (
    <Button
      label={getImportLabel(hasMember, addedCount)}
      disabled={addedCount === 0 || isRestorePending}
      isBusy={importRows.isPending}
      onPress={importRows.run}
    />
  );
  return (
    <ImportPage
      unfinishedWork={hasMember && addedCount === 0 ? undefined : 'preview'}
      footer={footer}
    >
      <RestoreNotice message="You can import once it has finished" />
      <SummaryCard
        source={source}
        counts={hasMember ? counts : null}
        hidesNumbers={hiddenMember !== undefined}
        onChangeSource={onChangeSource}
      />
      {hiddenMember && <HiddenNumbersNotice member={hiddenMember} />}
      {hasMember && skippedPeople.length > 0 && (
        <Notice
          icon="person-remove-outline"
          title={`Skipping ${skippedPeople.map(({ title }) => title).join(', ')}`}
          message={formatCount(
            calculateSum(skippedPeople.map(({ readingCount }) => readingCount)),
            'reading',
          )}
        />
      )}
      {counts.possibleDuplicate > 0 && (
        <ListCard>
          <SwitchRow
            title={`Include ${formatCount(counts.possibleDuplicate, 'possible duplicate')}`}
            subtitle="Saved at that time with another weight, or for another member"
            isOn={includesPossibleDuplicates}
            onChange={setIncludesPossibleDuplicates}
          />
        </ListCard>
      )}
      <SectionHeader
        title="Import for"
        detail={
          mappings.length > 1 ? `${assignments.length} of ${mappings.length} people` : undefined
        }
      />
      {mappings.map((mapping) => (
        <PersonCard
          key={mapping.person.key}
          mapping={mapping}
          isOnlyPerson={mappings.length === 1}
        />
      ))}
      {children}
    </ImportPage>
  );
}

function getImportLabel(hasMember: boolean, addedCount: number): string {
  if (!hasMember) return 'Choose a member first';
  return addedCount === 0
    ? 'Nothing new to import'
    : `Import ${formatCount(addedCount, 'reading')}`;
}
