/** Side of the square view box of the mark. */
export const MARK_SIZE = 100;

const HUB = { x: 50, y: 60 };
const PLEAT_ANGLES = [-80, -64, -48, -32, -16, 0, 16, 32, 48, 64, 80];
const PLEAT_HALF_ANGLE = 6.6;
const PLEAT_LENGTH = 46;
const STEM_PATH = 'M41 58a9 9 0 0 1 18 0Q52.4 61 52.4 70V88a2.4 2.4 0 0 1-4.8 0V70Q47.6 61 41 58Z';

/** The point at `distance` from the hub, `angle` degrees clockwise from vertical. */
function formatPoint(angle: number, distance: number): string {
  const radians = (angle * Math.PI) / 180;
  const x = HUB.x + distance * Math.sin(radians);
  const y = HUB.y - distance * Math.cos(radians);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** A wedge that widens from the hub to a rounded tip. */
function buildPleatPath(angle: number): string {
  const leftCorner = formatPoint(angle - PLEAT_HALF_ANGLE, PLEAT_LENGTH);
  const rightCorner = formatPoint(angle + PLEAT_HALF_ANGLE, PLEAT_LENGTH);
  return `M${formatPoint(angle, 1)}L${leftCorner}Q${formatPoint(angle, PLEAT_LENGTH + 6)} ${rightCorner}Z`;
}

/** SVG path of Buriti's mark, the pleated fan leaf of the buriti palm. */
export const MARK_PATH = PLEAT_ANGLES.map(buildPleatPath).join('') + STEM_PATH;
