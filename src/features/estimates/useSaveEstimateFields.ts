import { useState } from 'react';

import type { MemberFields } from '@/domain/members/member';
import { type Action, useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

type EstimateFields = Partial<Pick<MemberFields, 'formula' | 'calibration'>>;

interface SaveAction extends Action<[fields: EstimateFields, successMessage: string]> {
  isSaved: boolean;
}

export function useSaveEstimateFields(memberId: string): SaveAction {
  const { members } = useServices();
  const showToast = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const action = useAction(async (fields: EstimateFields, successMessage: string) => {
    if (isSaved) return;
    await members.editMember(memberId, fields);
    showToast(successMessage);
    setIsSaved(true);
  }, 'Couldn’t save. Try again.');
  return { ...action, isSaved };
}
