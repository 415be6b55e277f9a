import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '@/constants/theme';
import type { WeightUnit } from '@/domain/body';
import { sumBy } from '@/domain/lists';
import { calculateBarLoad } from '@/domain/weights/plates';
import { useBodyStats } from '@/store/selectors';

import { getPlateAppearance } from './plate-appearance';

// The drawing is 100 units high.
const FIRST_PLATE_X = 52;
const PLATE_GAP = 3;
const SLEEVE_END_LENGTH = 12;
const MIN_DRAWING_WIDTH = 154;

/** More than this do not fit on a sleeve; the text beside the diagram lists them all. */
const MAX_PLATE_COUNT = 12;

interface BarbellDiagramProps {
  /** In `unit`, from the collar outward. */
  plates: readonly number[];
  unit: WeightUnit;
  width?: number;
  showsLabels?: boolean;
}

/** One end of a loaded bar. */
export function BarbellDiagram({
  plates,
  unit,
  width = 100,
  showsLabels,
}: BarbellDiagramProps): ReactElement {
  const appearances = plates
    .slice(0, MAX_PLATE_COUNT)
    .map((plate) => getPlateAppearance(plate, unit));
  const getPlateX = (index: number): number =>
    FIRST_PLATE_X + sumBy(appearances.slice(0, index), ({ thickness }) => thickness + PLATE_GAP);
  const drawingWidth = Math.max(
    MIN_DRAWING_WIDTH,
    getPlateX(appearances.length) + SLEEVE_END_LENGTH,
  );

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * 100) / MIN_DRAWING_WIDTH}
        viewBox={`0 0 ${drawingWidth} 100`}
      >
        <Rect x={0} y={46} width={42} height={8} fill={colors.barShaft} />
        <Rect
          x={44}
          y={43.5}
          width={drawingWidth - 44}
          height={13}
          rx={4}
          fill={colors.barSleeve}
        />
        <Rect x={40} y={36} width={9} height={28} rx={4} fill={colors.plateSteel} />
        {appearances.map(({ color, diameter, thickness }, index) => (
          <G key={index} transform={`translate(${getPlateX(index)} 0)`}>
            <Rect y={50 - diameter / 2} width={thickness} height={diameter} rx={4.5} fill={color} />
            {showsLabels && diameter === 100 && (
              <SvgText
                x={thickness / 2}
                y={54}
                textAnchor="middle"
                fontFamily={fonts.bold}
                fontSize={11}
                fill={colors.onAccent}
              >
                {Math.round(plates[index] ?? 0)}
              </SvgText>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}

/** The diagram for `weightKg` with the user's bar and plates. */
export function LoadedBar({ weightKg, width }: { weightKg: number; width?: number }): ReactElement {
  const gym = useBodyStats();
  return (
    <BarbellDiagram
      plates={calculateBarLoad(weightKg, gym).platesPerSide}
      unit={gym.unit}
      width={width}
    />
  );
}
