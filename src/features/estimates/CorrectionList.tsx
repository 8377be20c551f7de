import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { getCalibrationOffset, MAX_CALIBRATION_OFFSET_PCT } from '@/domain/composition/calibration';
import { formatOffset } from '@/domain/composition/estimateFormat';
import type { Member } from '@/domain/members/member';
import { formatShortDay } from '@/domain/time/dateFormat';
import { type EpochDay, parseIsoDate } from '@/domain/time/localTime';
import { formatMetric } from '@/domain/units/quantity';
import { RecalculationDialog } from '@/features/recalculation';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';

interface CorrectionListProps {
  member: Member;
  /** False while `member` has an unsaved formula, which a recalculation would not use. */
  offersRecalculation: boolean;
}

/** The links to the calibration and to a recalculation that was declined earlier. */
export function CorrectionList({ member, offersRecalculation }: CorrectionListProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          badge="locate-outline"
          title="Match a DXA scan"
          subtitle={describeCalibration(member, today)}
          onPress={() => navigation.navigate('Calibration', { memberId: member.id })}
        />
        {offersRecalculation && (
          <ListRow
            badge="refresh-outline"
            title="Check earlier readings"
            subtitle="Recalculate any that used other details"
            onPress={() => setIsDialogOpen(true)}
          />
        )}
      </ListCard>
      {isDialogOpen && (
        <RecalculationDialog
          memberId={member.id}
          onUpToDate={() => showToast('No reading needs recalculating')}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

function describeCalibration(member: Member, today: EpochDay): string {
  if (!member.calibration) return 'Corrects the level, not the trend';
  const { date, fatPct } = member.calibration;
  const scan = `${formatMetric('fatPct', fatPct, 'kg')} on ${formatShortDay(parseIsoDate(date), today)}`;
  const offsetPct = getCalibrationOffset(member);
  return offsetPct === null
    ? `${scan} is not used: it is more than ${MAX_CALIBRATION_OFFSET_PCT} points from this formula`
    : `${scan} · ${formatOffset(offsetPct)}`;
}
