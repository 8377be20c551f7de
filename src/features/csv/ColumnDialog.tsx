import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { SeparatedList } from '@/components/ui/ListCard';
import { RadioRow } from '@/components/ui/RadioRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type ColumnMeaning, type CsvField, EXPORT_ONLY_FIELDS } from '@/domain/csv/columns';

import { COLUMN_OPTIONS, createMeaning } from './columnOptions';

const SELECTABLE_FIELDS = (Object.keys(COLUMN_OPTIONS) as CsvField[]).filter(
  (field) => !EXPORT_ONLY_FIELDS.some((exportField) => exportField === field),
);

interface ColumnDialogProps {
  columnName: string;
  initialMeaning: ColumnMeaning | null;
  onSave(meaning: ColumnMeaning | null): void;
  onClose(): void;
}

export function ColumnDialog({
  columnName,
  initialMeaning,
  onSave,
  onClose,
}: ColumnDialogProps): ReactElement {
  const [meaning, setMeaning] = useState(initialMeaning);
  const units = meaning && COLUMN_OPTIONS[meaning.field].units;

  function saveMeaning(): void {
    onClose();
    onSave(meaning);
  }

  const actions = (
    <>
      {units && (
        <SegmentedControl
          label="Unit"
          options={units.map((unit) => ({ value: unit, label: unit }))}
          value={meaning.unit}
          onChange={(unit) => setMeaning({ field: meaning.field, unit })}
        />
      )}
      <Button label="Done" onPress={saveMeaning} />
    </>
  );
  return (
    <Dialog title={columnName} actions={actions} onClose={onClose}>
      <SeparatedList>
        <RadioRow title="Skip" isSelected={!meaning} onPress={() => setMeaning(null)} />
        {SELECTABLE_FIELDS.map((field) => (
          <RadioRow
            key={field}
            title={COLUMN_OPTIONS[field].label}
            isSelected={field === meaning?.field}
            onPress={() =>
              setMeaning(field === initialMeaning?.field ? initialMeaning : createMeaning(field))
            }
          />
        ))}
      </SeparatedList>
    </Dialog>
  );
}
