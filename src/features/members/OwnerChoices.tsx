import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { TextButton } from '@/components/ui/TextButton';
import type { Reading } from '@/domain/readings/reading';
import type { MemberCandidate } from '@/domain/recognition/candidates';
import { getOwnerOptions } from '@/domain/recognition/ownerQuestion';
import { useScaledWidth } from '@/hooks/useIsCompact';
import { CARD_GAP } from '@/theme/layout';

import { CandidateButton, type CandidateLayout } from './CandidateButton';

/** One tap acts, so the second tap of a double tap must not reach buttons that just appeared. */
const INPUT_DELAY_MS = 500;
/** Below this scaled width, half of the dialog is too narrow for a name. */
const MIN_TWO_COLUMN_WIDTH = 310;

interface OwnerChoicesProps {
  reading: Reading;
  candidates: MemberCandidate[];
  onAssign(candidate: MemberCandidate): void;
  onAddMember(): void;
  onDiscard(): void;
}

export function OwnerChoices({
  reading,
  candidates,
  onAssign,
  onAddMember,
  onDiscard,
}: OwnerChoicesProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [isDisabled, setIsDisabled] = useState(true);
  const isList = useScaledWidth() < MIN_TWO_COLUMN_WIDTH;
  const { all, shortlist, suggestion } = getOwnerOptions(candidates, reading);
  const options = isExpanded ? all : shortlist;
  const linkProps = {
    color: 'foregroundSecondary',
    disabled: isDisabled,
    style: isList ? undefined : styles.link,
  } as const;

  useEffect(() => {
    if (!isDisabled) return undefined;
    const timer = setTimeout(() => setIsDisabled(false), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDisabled]);

  function expandOptions(): void {
    setIsExpanded(true);
    setIsDisabled(true);
  }

  function getLayout(index: number): CandidateLayout {
    if (isList) return 'listRow';
    const isAloneInRow = index === options.length - 1 && index % 2 === 0;
    return isAloneInRow ? 'wideTile' : 'tile';
  }

  return (
    <Column gap={6}>
      <Row align="stretch" gap={CARD_GAP} wraps>
        {options.map((candidate, index) => (
          <CandidateButton
            key={candidate.id}
            candidate={candidate}
            aria-label={`${reading.needsConfirmation ? 'Save for' : 'Move to'} ${candidate.name}`}
            isSuggested={candidate === suggestion}
            layout={getLayout(index)}
            disabled={isDisabled}
            onPress={() => onAssign(candidate)}
          />
        ))}
      </Row>
      <Row justify={reading.needsConfirmation ? 'space-between' : 'center'} wraps>
        {options.length < all.length ? (
          <TextButton label="Someone else" onPress={expandOptions} {...linkProps} />
        ) : (
          <TextButton label="Add a member" onPress={onAddMember} {...linkProps} color="accent" />
        )}
        {reading.needsConfirmation && (
          <TextButton label="Discard" onPress={onDiscard} {...linkProps} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: 14 },
});
