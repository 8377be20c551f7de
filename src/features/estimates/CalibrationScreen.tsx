import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/routes';

import { AdultMemberGuard } from './AdultMemberGuard';
import { CALIBRATION_TITLE, CalibrationForm } from './CalibrationForm';

export function CalibrationScreen({ route }: StackScreenProps<'Calibration'>): ReactElement {
  return (
    <AdultMemberGuard title={CALIBRATION_TITLE} memberId={route.params.memberId}>
      {(member) => <CalibrationForm member={member} />}
    </AdultMemberGuard>
  );
}
