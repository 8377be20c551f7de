import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

import { EmptyState } from '../ui/EmptyState';

/** Replaces a chart with fewer than two points. `children` are the next step's buttons. */
export function NotEnoughData(props: PropsWithChildren<{ message: string }>): ReactElement {
  return <EmptyState illustration={<ChartIllustration />} title="Not enough data" {...props} />;
}

function ChartIllustration(): ReactElement {
  const { accent, separator, surface } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={200} height={84} fill="none">
        <Path d="M0 6h200M0 42h200M0 78h200" stroke={separator} />
        <Path
          d="M20 26C45 26 48 54 73 54S102 32 127 32S155 58 180 58"
          stroke={accent}
          strokeWidth={2.5}
          strokeDasharray={[0.1, 7]}
          strokeLinecap="round"
        />
        <Circle cx={20} cy={26} r={12} fill={accent} fillOpacity={0.18} />
        <Circle cx={20} cy={26} r={6} fill={accent} />
        <Circle cx={180} cy={58} r={5.5} fill={surface} stroke={accent} strokeWidth={2} />
      </Svg>
    </View>
  );
}
