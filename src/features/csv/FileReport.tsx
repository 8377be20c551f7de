import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { FileAnswers } from '@/domain/csv/parseReadingsCsv';
import type { ImportReport } from '@/domain/csv/problems';

import { ProblemList } from './ProblemList';
import { formatAnswers } from './questions';

interface FileReportProps {
  report: ImportReport;
  answers: FileAnswers;
  hidesValues: boolean;
  onChangeAnswers(answers: FileAnswers): void;
}

/** Says how a file was read and what was left out, and lets the user correct an answer. */
export function FileReport({
  report,
  answers,
  hidesValues,
  onChangeAnswers,
}: FileReportProps): ReactElement {
  const { unusedColumnNames } = report;
  const answersText = formatAnswers(answers);
  return (
    <>
      <SectionHeader title="How the file was read" />
      <ListCard>
        <ListRow
          icon="grid-outline"
          title="Change columns"
          subtitle={
            unusedColumnNames.length > 0
              ? `Not imported: ${unusedColumnNames.join(', ')}`
              : 'Every column with values is used'
          }
          onPress={() => onChangeAnswers({ ...answers, reviewsColumns: true })}
        />
        {answersText !== '' && (
          <ListRow
            icon="options-outline"
            title="Change answers"
            subtitle={answersText}
            onPress={() => onChangeAnswers({ columns: answers.columns })}
          />
        )}
      </ListCard>
      <ProblemList
        title="Skipped rows"
        problems={report.skippedRows}
        totalCount={report.skippedRowCount}
        hidesValues={hidesValues}
      />
      <ProblemList
        title="Values left out"
        problems={report.omittedValues}
        totalCount={report.omittedValueCount}
        hidesValues={hidesValues}
      />
    </>
  );
}
