import { Path } from 'react-native-svg';
import { createDotsPath, createLinePath, splitAtGaps } from './chartGeometry';

const MAX_MARKER_COUNT = 30;

function Dots({ points, color, diameter, opacity }) {
  return (
    points.length > 0 && (
      <Path
        d={createDotsPath(points)}
        stroke={color}
        strokeLinecap="round"
        strokeOpacity={opacity}
        strokeWidth={diameter}
      />
    )
  );
}

/** Draws one series of TimeSeriesChart from its positioned `points`. */
export function SeriesDrawing({ kind, color, points, maxGapDays, hasMarkers }) {
  const isSparse = points.length <= MAX_MARKER_COUNT;
  if (kind === 'dots') {
    return (
      <Dots
        points={points}
        color={color}
        diameter={isSparse ? 6 : 4}
        opacity={isSparse ? 0.7 : 0.45}
      />
    );
  }

  const isDashed = kind === 'dashed';
  const segments = splitAtGaps(points, maxGapDays);
  // A segment of one point has no line, so it is always marked.
  const isolatedPoints = segments.filter((segment) => segment.length === 1).flat();
  return (
    <>
      <Path
        d={createLinePath(segments)}
        fill="none"
        stroke={color}
        strokeDasharray={isDashed ? [4, 5] : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={isDashed ? 1.5 : 2.5}
      />
      <Dots points={hasMarkers && isSparse ? points : isolatedPoints} color={color} diameter={6} />
      {!isDashed && <Dots points={points.slice(-1)} color={color} diameter={9} />}
    </>
  );
}
