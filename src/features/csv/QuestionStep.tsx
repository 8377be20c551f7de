import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SeparatedList } from '@/components/ui/ListCard';
import { RadioRow } from '@/components/ui/RadioRow';
import type { NotationAnswers, NotationQuestion } from '@/domain/csv/notation';
import { useMembers } from '@/hooks/useMembers';
import { useSetting } from '@/hooks/useServices';

import { HiddenNumbersNotice } from './HiddenNumbersNotice';
import { ImportPage } from './ImportPage';
import { type Choice, getQuestionContent } from './questions';
import { useHiddenMember } from './useHiddenMember';

interface QuestionStepProps {
  question: NotationQuestion;
  onAnswer(answer: NotationAnswers): void;
}

export function QuestionStep({ question, onAnswer }: QuestionStepProps): ReactElement {
  const hiddenMember = useHiddenMember(useMembers());
  const { icon, title, message, choices } = getQuestionContent(
    question,
    useSetting('massUnit'),
    hiddenMember !== undefined,
  );
  const [selectedChoice, setSelectedChoice] = useState<Choice | null>(null);
  return (
    <ImportPage unfinishedWork="preview">
      <Card isLeading>
        <EmptyState illustration={icon} title={title} message={message}>
          <SeparatedList>
            {choices.map((choice) => (
              <RadioRow
                key={choice.label}
                title={choice.label}
                subtitle={choice.example}
                isSelected={choice.label === selectedChoice?.label}
                onPress={() => setSelectedChoice(choice)}
              />
            ))}
          </SeparatedList>
          <Button
            label="Continue"
            disabled={!selectedChoice}
            onPress={() => selectedChoice && onAnswer(selectedChoice.answer)}
          />
        </EmptyState>
      </Card>
      {hiddenMember && question.status === 'needsMassUnit' && (
        <HiddenNumbersNotice member={hiddenMember} />
      )}
    </ImportPage>
  );
}
