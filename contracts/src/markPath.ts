/** Side of the square view box of the mark. */
export const MARK_SIZE = 100;

const HUB = { x: 50, y: 62 };
const BLADE_ANGLES = [-110, -88, -66, -44, -22, 0, 22, 44, 66, 88, 110];
const BLADE_HALF_ANGLE = 9;
const STEM_PATH = 'M48.4 62a1.6 1.6 0 0 1 3.2 0L52.6 92a2.6 2.6 0 0 1-5.2 0Z';

/** The point at `distance` from the hub, `angle` degrees clockwise from vertical. */
function formatPoint(angle: number, distance: number): string {
  const radians = (angle * Math.PI) / 180;
  const x = HUB.x + distance * Math.sin(radians);
  const y = HUB.y - distance * Math.cos(radians);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function buildBladePath(angle: number): string {
  const length = 57 - Math.abs(angle) / 9;
  const corners = [
    formatPoint(angle, 3),
    formatPoint(angle - BLADE_HALF_ANGLE, length * 0.68),
    formatPoint(angle, length),
    formatPoint(angle + BLADE_HALF_ANGLE, length * 0.68),
  ];
  return `M${corners.join('L')}Z`;
}

/** SVG path of Buriti's mark, the fan leaf of the buriti palm. The icons in `assets` are rendered from it. */
export const MARK_PATH = BLADE_ANGLES.map(buildBladePath).join('') + STEM_PATH;
