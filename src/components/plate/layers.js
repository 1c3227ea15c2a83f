/**
 * The props of one SVG Path.
 * @typedef {{ d: string, fill: string, stroke?: string, strokeWidth?: number }} Layer
 */

export const SHADOW_COLOR = 'rgba(70, 35, 10, 0.17)';

/** @returns {Layer} */
export function fillPath(d, fill) {
  return { d, fill };
}

/** @returns {Layer} */
export function strokePath(d, stroke, strokeWidth, fill = 'none') {
  return { d, fill, stroke, strokeWidth };
}
