import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { NotationAnswers } from '@/domain/csv/notation';

import { formatAnswers } from './questions';

interface AnswersNoticeProps {
  answers: NotationAnswers;
  onChange(): void;
}

/** Lets the user correct an answer that the preview shows to be wrong. */
export function AnswersNotice({ answers, onChange }: AnswersNoticeProps): ReactElement | null {
  const message = formatAnswers(answers);
  if (message === '') return null;
  return (
    <Notice
      icon="options-outline"
      color="accent"
      title="You chose"
      message={message}
      action={{ label: 'Change', onPress: onChange }}
    />
  );
}
