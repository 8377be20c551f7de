import type { ReactElement } from 'react';

import { QuantityText } from '@/components/metrics/QuantityText';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { type Formula, FORMULA_LABELS, FORMULAS } from '@/domain/composition/formula';
import type { Member } from '@/domain/members/member';
import { calculateScaleValues, type Reading } from '@/domain/readings/reading';
import { getQuantity } from '@/domain/units/quantity';

const DESCRIPTIONS: Record<Formula, string> = {
  standard: 'Closest to the maker’s app. Mostly follows your weight.',
  athlete: 'For lean, competitive athletes.',
  jebb: 'Follows impedance more. Not tested on this scale.',
};

interface FormulaListProps {
  member: Member;
  reading: Reading | null;
  onSelect(formula: Formula): void;
}

/** The formulas, each with the body fat that it gives for `reading`. */
export function FormulaList({ member, reading, onSelect }: FormulaListProps): ReactElement {
  return (
    <ListCard role="radiogroup" aria-label="Formula">
      {FORMULAS.map((formula) => {
        const isSelected = formula === member.formula;
        const fatPct = reading && calculateScaleValues({ ...member, formula }, reading).fatPct;
        return (
          <ListRow
            key={formula}
            role="radio"
            aria-checked={isSelected}
            leading={
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'accent' : 'fieldBorder'}
                size={26}
              />
            }
            title={FORMULA_LABELS[formula]}
            subtitle={DESCRIPTIONS[formula]}
            trailing={
              fatPct !== null && (
                <QuantityText
                  quantity={getQuantity('fatPct', fatPct, 'kg')}
                  variant="numberSmall"
                />
              )
            }
            onPress={() => onSelect(formula)}
          />
        );
      })}
    </ListCard>
  );
}
