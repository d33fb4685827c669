import { HERO_HEADING_DEG } from '@lotlap/domain';
import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { carPaths, VIEW_BOX } from './project';

const LOOKS = {
  ghost: { stroke: colors.inverse, fill: 'none', width: 1.2 },
  drawing: { stroke: colors.action, fill: colors.actionWash, width: 2.4 },
  faint: { stroke: colors.outline, fill: colors.surface, width: 4 },
};

const HERO_PATHS = carPaths(HERO_HEADING_DEG);

type CarOutlineProps = {
  look: keyof typeof LOOKS;
  /** Clockwise from the nose. Defaults to the front three-quarter view. */
  headingDeg?: number;
};

/** Fills its parent. */
export const CarOutline = memo(function CarOutline({ look, headingDeg }: CarOutlineProps) {
  const { silhouette, details } = headingDeg === undefined ? HERO_PATHS : carPaths(headingDeg);
  const { stroke, fill, width } = LOOKS[look];
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX}>
      <G strokeLinejoin="round" fill="none">
        {look === 'ghost' && <Path d={silhouette} stroke={colors.shade} strokeWidth={width * 2} />}
        <Path d={silhouette} stroke={stroke} strokeWidth={width} fill={fill} />
        <Path d={details} stroke={stroke} strokeWidth={width * 0.6} opacity={0.8} />
      </G>
    </Svg>
  );
});
