import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { DOMParser, XMLSerializer } from '@xmldom/xmldom';

import { readProjectFile, resolveProjectPath } from '../project';

export interface IconVariant {
  /** A square SVG whose viewBox starts at 0 0. */
  sourcePath: string;
  /** Side of the output image, in points. */
  canvasSize: number;
  /** Side of the SVG's viewBox, in points. It is centred on the canvas. */
  artworkSize: number;
  /** Attributes to set on the SVG element with id="background". */
  backgroundAttributes?: Record<string, string>;
}

function createVariantSvg(variant: IconVariant): string {
  const { sourcePath, canvasSize, artworkSize, backgroundAttributes = {} } = variant;
  const svg = new DOMParser().parseFromString(readProjectFile(sourcePath), 'image/svg+xml');

  const sourceSize = Number(svg.documentElement.getAttribute('viewBox')?.split(' ')[2]);
  const paddedSize = (sourceSize * canvasSize) / artworkSize;
  const origin = (sourceSize - paddedSize) / 2;
  svg.documentElement.setAttribute('viewBox', `${origin} ${origin} ${paddedSize} ${paddedSize}`);

  for (const [name, value] of Object.entries(backgroundAttributes)) {
    const background = svg.getElementById('background');
    if (!background) {
      throw new Error(`${sourcePath} must contain an element with id="background"`);
    }
    background.setAttribute(name, value);
  }
  return new XMLSerializer().serializeToString(svg);
}

/** Writes variant to outputPath as a PNG with `scale` pixels for each point. */
export function renderIcon(variant: IconVariant, scale: number, outputPath: string): void {
  const pixelSize = variant.canvasSize * scale;
  const absolutePath = resolveProjectPath(outputPath);
  mkdirSync(path.dirname(absolutePath), { recursive: true });
  execFileSync(
    'rsvg-convert',
    [`--width=${pixelSize}`, `--height=${pixelSize}`, `--output=${absolutePath}`],
    { input: createVariantSvg(variant) },
  );
}
