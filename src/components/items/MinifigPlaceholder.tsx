import { Fragment } from 'react';
import Svg, { Ellipse, G, Path, Polygon } from 'react-native-svg';
import type { Placeholder } from '../../theme/placeholders';

type Point = readonly [x: number, y: number, z: number];

interface Block {
  origin: Point;
  size: Point;
  lightness: number;
}

/** A small figure built from bricks, listed back to front. */
const BLOCKS: readonly Block[] = [
  { origin: [-1.7, 0, 0], size: [1.5, 2.2, 1.6], lightness: 44 },
  { origin: [0.2, 0, 0], size: [1.5, 2.2, 1.6], lightness: 44 },
  { origin: [-2.7, 0.4, 2], size: [1, 1.4, 2], lightness: 68 },
  { origin: [-1.7, 0, 1.6], size: [3.4, 2.2, 2.7], lightness: 54 },
  { origin: [1.7, 0.4, 2], size: [1, 1.4, 2], lightness: 68 },
  { origin: [-2, -0.5, 4.9], size: [4, 3, 3.1], lightness: 72 },
];

function projectPoint([x, y, z]: Point): [number, number] {
  return [(x - y) * 0.866, (x + y) * 0.5 - z];
}

function listFaces({ origin: [x, y, z], size: [width, depth, height] }: Block) {
  const [right, front, top] = [x + width, y + depth, z + height];
  const toPoints = (...corners: Point[]) => corners.map(projectPoint).join(' ');
  return [
    { shade: 10, points: toPoints([x, y, top], [right, y, top], [right, front, top], [x, front, top]) },
    { shade: -2, points: toPoints([x, front, top], [right, front, top], [right, front, z], [x, front, z]) },
    { shade: -14, points: toPoints([right, y, top], [right, front, top], [right, front, z], [right, y, z]) },
  ];
}

const [STUD_X, STUD_Y] = projectPoint([0, 1, 8]);
const FACE_TRANSFORM = `matrix(0.866 0.5 0 1 ${projectPoint([0, 2.5, 6.55]).join(' ')}) scale(1.5)`;

export function MinifigPlaceholder({ placeholder }: { placeholder: Placeholder }) {
  const getColor = (lightness: number) =>
    `hsl(${placeholder.hue}, ${placeholder.saturation}%, ${lightness}%)`;
  return (
    <Svg width="100%" height="100%" viewBox="-7.2 -10 12.6 12.6">
      {BLOCKS.map((block, index) => (
        <Fragment key={index}>
          {listFaces(block).map(({ shade, points }) => (
            <Polygon key={shade} points={points} fill={getColor(block.lightness + shade)} />
          ))}
        </Fragment>
      ))}
      <Path
        d={`M${STUD_X - 0.8} ${STUD_Y - 0.45} v0.45 a0.8 0.46 0 0 0 1.6 0 v-0.45 z`}
        fill={getColor(64)}
      />
      <Ellipse cx={STUD_X} cy={STUD_Y - 0.45} rx={0.8} ry={0.46} fill={getColor(88)} />
      <G transform={FACE_TRANSFORM}>
        <Ellipse cx={-0.55} cy={-0.15} rx={0.2} ry={0.24} fill={getColor(20)} />
        <Ellipse cx={0.55} cy={-0.15} rx={0.2} ry={0.24} fill={getColor(20)} />
        <Path
          d="M-0.5 0.5 q0.5 0.4 1 0"
          stroke={getColor(20)}
          strokeWidth={0.15}
          strokeLinecap="round"
          fill="none"
        />
      </G>
    </Svg>
  );
}
