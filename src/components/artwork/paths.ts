export interface Point {
  x: number;
  y: number;
}

interface RayOptions {
  center: Point;
  rayCount: number;
  innerRadius: number;
  /** Repeated around the circle. */
  outerRadii: readonly number[];
}

/** Returns SVG path data for evenly spaced rays around `center`. */
export function buildRayPath({ center, rayCount, innerRadius, outerRadii }: RayOptions): string {
  return Array.from({ length: rayCount }, (_, index) => {
    const angle = (index / rayCount) * 2 * Math.PI;
    const formatPoint = (radius: number): string =>
      `${(center.x + radius * Math.cos(angle)).toFixed(2)} ${(center.y + radius * Math.sin(angle)).toFixed(2)}`;
    const outerRadius = outerRadii[index % outerRadii.length] ?? innerRadius;
    return `M${formatPoint(innerRadius)}L${formatPoint(outerRadius)}`;
  }).join('');
}

/** Returns SVG path data for a four-pointed star centred on (x, y). */
export function buildStarPath(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`;
}
