import { formatPath } from '../geometry/paths.js';
import { getDistance, roundValue } from '../geometry/vectors.js';

const formatNumbers = (values) => values.map((value) => roundValue(value, 2)).join(' ');

function renderGradient({ isRadial, start, end, stops }, id) {
  const tag = isRadial ? 'radialGradient' : 'linearGradient';
  const geometry = isRadial
    ? `cx="${start[0]}" cy="${start[1]}" r="${getDistance(start, end)}"`
    : `x1="${start[0]}" y1="${start[1]}" x2="${end[0]}" y2="${end[1]}"`;
  const stopElements = stops.map(
    ({ offset, color, opacity }) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return `<${tag} id="${id}" gradientUnits="userSpaceOnUse" ${geometry}>${stopElements.join('')}</${tag}>`;
}

function renderShape({ paths, gradient, color, opacity, strokeWidth }, id) {
  const renderPath = (paint) =>
    `<path d="${paths.map(formatPath).join('')}" opacity="${opacity}" ${paint}/>`;
  if (gradient) return renderGradient(gradient, id) + renderPath(`fill="url(#${id})"`);
  if (strokeWidth) return renderPath(`fill="none" stroke="${color}" stroke-width="${strokeWidth}"`);
  return renderPath(`fill="${color}"`);
}

function renderPart(
  { shapes, opacity, transform: { position, rotationDeg, scale = [1, 1] } },
  partIndex,
) {
  const transform = `translate(${formatNumbers(position)}) rotate(${formatNumbers([rotationDeg])}) scale(${formatNumbers(scale)})`;
  const elements = shapes.map((shape, index) => renderShape(shape, `paint-${partIndex}-${index}`));
  return `<g transform="${transform}" opacity="${opacity}">${elements.join('')}</g>`;
}

/** Returns a square SVG document of `parts`, as a Buffer that sharp can read. */
export function renderSvg(parts, { center, size }, sizePx) {
  const viewBox = formatNumbers([center[0] - size / 2, center[1] - size / 2, size, size]);
  const attributes = `width="${sizePx}" height="${sizePx}" viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round"`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${parts.map(renderPart).join('')}</svg>`,
  );
}
