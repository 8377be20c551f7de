import type { MetricKey } from './metrics';

export interface MetricExplanation {
  definition: string;
  influences: string;
  reliability: string;
}

export const METRIC_EXPLANATIONS: Record<MetricKey, MetricExplanation> = {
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
    influences: 'What you eat and how much you move, over weeks and months.',
    reliability:
      'An estimate that follows weight, height, age and sex far more than the scale’s impedance. New muscle counts partly as fat.',
  },
  visceralLevel: {
    definition: 'A rating of the fat around the organs in your belly.',
    influences: 'It tends to fall with weight and regular exercise, and to rise with age.',
    reliability:
      'A rough estimate that mostly follows BMI. Other scales use other ratings. A tape around the waist is a good second opinion.',
  },
  waterPct: {
    definition: 'The share of your weight that is water.',
    influences: 'Muscle holds more water than fat does, so it rises as body fat falls.',
    reliability:
      'Worked out from the body fat estimate. It can’t tell whether you drank enough today.',
  },
  skeletalMusclePct: {
    definition: 'The share of your weight in the muscles that you move and can train.',
    influences: 'Strength training builds it slowly. Losing fat raises the share too.',
    reliability:
      'Worked out from the body fat estimate. It reads higher than on many other scales, so compare it only with itself.',
  },
  muscleMassKg: {
    definition: 'Your weight without fat and bone: muscles, organs and the water in them.',
    influences: 'Training and protein help to keep it. It also rises and falls with your weight.',
    reliability: 'Worked out from the body fat estimate. Look at months, not single days.',
  },
  boneMassKg: {
    definition: 'The weight of the minerals in your bones.',
    influences: 'It barely changes in adults. Small moves here follow your weight.',
    reliability: 'A fixed share of your estimated lean weight. It says nothing about bone density.',
  },
  proteinPct: {
    definition: 'The share of your weight that is protein, mostly in muscle and skin.',
    influences: 'It rises with muscle and falls as fat rises. Today’s meals don’t change it.',
    reliability:
      'It is what remains after the fat, water and bone estimates, so it carries their errors.',
  },
  bmrKcal: {
    definition: 'Basal metabolic rate: the energy your body uses in a day of complete rest.',
    influences: 'More lean weight uses more. Everything you do comes on top of it.',
    reliability:
      'An estimate from your lean weight, not a target for eating. The scale maker’s app may show a higher figure.',
  },
  bodyAge: {
    definition: 'Your age, moved by up to eight years for your weight, BMI and body fat.',
    influences: 'It falls as those three come closer to typical healthy values.',
    reliability: 'A score to keep you going, with no medical meaning.',
  },
};
