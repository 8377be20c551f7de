import type { MetricKey } from './metrics';
import { ADULT_AGE_YEARS } from '../members/member';

export interface MetricExplanation {
  definition: string;
  influences: string;
  reliability: string;
}

const METRIC_EXPLANATIONS: Record<MetricKey, MetricExplanation> = {
  weightKg: {
    definition: 'Everything you are made of, plus whatever you ate, drank and wore.',
    influences:
      'Meals, salt and water move it by 1 to 2% within a day. Real change shows over weeks.',
    reliability: 'The scale measures it directly. Weigh at the same time of day, on a hard floor.',
  },
  bmi: {
    definition: 'Body mass index: your weight in relation to your height.',
    influences: 'Only your weight, once you have stopped growing.',
    reliability:
      'The sum is exact, but it can’t tell muscle from fat, so muscular people read high.',
  },
  fatPct: {
    definition: 'The share of your weight that is fat. Everyone needs some.',
    influences:
      'From the scale, mostly your weight: the estimate goes up and down with it. The Research formula also moves with the impedance, which varies from day to day.',
    reliability:
      'An estimate that follows weight, height, age and sex far more than the scale’s impedance. It can be several points off, and it can’t tell whether a change in weight was fat or muscle.',
  },
  visceralLevel: {
    definition: 'A rating of the fat around the organs in your belly.',
    influences: 'From the scale, mostly your weight. The scale can’t see where fat is stored.',
    reliability:
      'A rough estimate that mostly follows BMI. Other scales use other ratings. A tape around the waist is a good second opinion.',
  },
  waterPct: {
    definition: 'The share of your weight that is water.',
    influences: 'It rises when the body fat estimate falls, and falls when that rises.',
    reliability:
      'Worked out from the body fat estimate. It can’t tell whether you drank enough today.',
  },
  skeletalMusclePct: {
    definition: 'The share of your weight in the muscles that you move and can train.',
    influences:
      'It rises when the body fat estimate falls. That doesn’t show that you gained or lost muscle.',
    reliability:
      'Worked out from the body fat estimate. It reads higher than on many other scales, so compare it only with itself.',
  },
  muscleMassKg: {
    definition: 'Your weight without fat and bone: muscles, organs and the water in them.',
    influences: 'It follows your weight and the body fat estimate.',
    reliability:
      'Worked out from the body fat estimate, so a change here doesn’t show that you gained or lost muscle.',
  },
  boneMassKg: {
    definition: 'The weight of the minerals in your bones.',
    influences: 'It barely changes in adults. Small moves here follow your weight.',
    reliability: 'A fixed share of your estimated lean weight. It says nothing about bone density.',
  },
  proteinPct: {
    definition: 'The share of your weight that is protein, mostly in muscle and skin.',
    influences: 'It rises when the body fat estimate falls. The protein you eat doesn’t change it.',
    reliability:
      'It is what remains after the fat, water and bone estimates, so it carries their errors.',
  },
  bmrKcal: {
    definition: 'Basal metabolic rate: the energy your body uses in a day of complete rest.',
    influences:
      'It follows your weight without the estimated fat. Everything you do comes on top of it.',
    reliability:
      'An estimate, not a target for eating. The scale maker’s app may show a higher figure.',
  },
  bodyAge: {
    definition: 'Your age, moved by up to eight years for your weight, BMI and body fat.',
    influences: 'It falls as those three come closer to typical healthy values.',
    reliability: 'A score to keep you going, with no medical meaning.',
  },
};

const CHILD_BMI_EXPLANATION: MetricExplanation = {
  definition: 'Body mass index: weight in relation to height.',
  influences:
    'It changes as a child grows, so it is compared with children of the same age and sex.',
  reliability: 'It needs an up-to-date height. A doctor can say what it means for one child.',
};

export function getMetricExplanation(key: MetricKey, ageYears: number): MetricExplanation {
  const isChildBmi = key === 'bmi' && ageYears < ADULT_AGE_YEARS;
  return isChildBmi ? CHILD_BMI_EXPLANATION : METRIC_EXPLANATIONS[key];
}
