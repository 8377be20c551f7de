import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { ListCard } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { RadioRow } from '@/components/ui/RadioRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Report } from '@/domain/report/report';
import { formatReportHtml } from '@/domain/report/reportHtml';
import { formatIsoDate } from '@/domain/time/localTime';
import { formatCount } from '@/domain/units/quantity';
import { RestoreNotice } from '@/features/backup';
import { HiddenNumbersGuard, MemberDropdown } from '@/features/members';
import { useAction } from '@/hooks/useAction';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useMember, useSelectedMember } from '@/hooks/useMembers';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';
import { usePlatform } from '@/hooks/usePlatform';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { StackScreenProps } from '@/routes';

import { useReport } from './queries';
import { listReportPeriods } from './reportPeriods';
import { ReportPreview } from './ReportPreview';

export function ReportScreen({ navigation, route }: StackScreenProps<'Report'>): ReactElement {
  const { printer } = usePlatform();
  const today = useToday();
  const massUnit = useSetting('massUnit');
  const isRestorePending = useIsRestorePending();
  const { areNumbersHidden } = useNumberVisibility();
  const selectedMember = useSelectedMember();
  const member = useMember(route.params.memberId) ?? selectedMember;

  const periods = listReportPeriods(member, today);
  const [periodLabel, setPeriodLabel] = useState<string>();
  const period = periods.find(({ label }) => label === periodLabel) ?? periods[0];
  const [includesNotes, setIncludesNotes] = useState(false);
  const query = useReport(member, period.firstDay);
  const noteCount = query.data?.notes.length ?? 0;
  const canShare = !query.isPlaceholderData && !isRestorePending && !areNumbersHidden(member);

  const shareReport = useAction(
    (report: Report) =>
      printer.sharePdf({
        name: `Barefoot-report-${formatIsoDate(today)}.pdf`,
        html: formatReportHtml(report, { massUnit, includesNotes, today }),
      }),
    'Couldn’t make the report. Try again.',
  );
  useEffect(() => () => printer.deleteSharedPdfs(), [printer]);

  return (
    <Screen
      header={
        <ScreenHeader title="Report" onBack={navigation.goBack}>
          <MemberDropdown
            member={member}
            onSelect={(memberId) => navigation.setParams({ memberId })}
          />
        </ScreenHeader>
      }
      footer={
        <Button
          label="Share PDF"
          icon="share-outline"
          disabled={!query.data || !canShare}
          isBusy={shareReport.isPending}
          onPress={() => query.data && shareReport.run(query.data)}
        />
      }
    >
      {isRestorePending ? (
        <RestoreNotice message="The report is ready once all readings have arrived" />
      ) : (
        <QueryView query={query} skeletonHeights={[166, 82]}>
          {(report) =>
            report ? (
              <HiddenNumbersGuard member={report.member}>
                <ReportPreview report={report} />
              </HiddenNumbersGuard>
            ) : (
              <Card isLeading>
                <EmptyState
                  illustration="document-text-outline"
                  title="Nothing to report"
                  message={`${member.name} has no readings in this period. Choose another one, or weigh in first.`}
                />
              </Card>
            )
          }
        </QueryView>
      )}
      <SectionHeader title="Period" />
      <ListCard>
        {periods.map(({ label }) => (
          <RadioRow
            key={label}
            title={label}
            isSelected={label === period.label}
            onPress={() => setPeriodLabel(label)}
          />
        ))}
      </ListCard>
      {noteCount > 0 && (
        <ListCard>
          <SwitchRow
            title="Include notes"
            subtitle={`${formatCount(noteCount, 'note')} in this period`}
            isOn={includesNotes}
            onChange={setIncludesNotes}
          />
        </ListCard>
      )}
      <Footnote>
        The report also gives {member.name}’s name, sex, birth date, height and any goal. It is made
        on this phone.
      </Footnote>
    </Screen>
  );
}
