import type { Coordinates } from '../../domain/geography';
import { projectCoordinates, type ScreenPoint, type Viewport } from '../../domain/mapViewport';
import type { MarkerCircle } from '../../domain/markerLayout';

export interface PlotCaption extends Coordinates {
  name: string;
}

interface Box extends ScreenPoint {
  width: number;
  height: number;
}

/** `x` and `y` are the centre of the text. */
export type CaptionBox = Box & { name: string };

const CHARACTER_WIDTH = 8;
const BOX_HEIGHT = 18;
const EDGE_INSET = 32;
const CAPTION_OFFSETS = [24, -24, 28, -28];

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function isBoxInside({ x, y, width }: Box, viewport: Viewport): boolean {
  return (
    x > width / 2 && x < viewport.width - width / 2 && y > EDGE_INSET && y < viewport.height - EDGE_INSET
  );
}

/** Puts each caption under or over its point, and leaves out one that would cover a marker or a caption. */
export function layOutCaptions(
  captions: PlotCaption[],
  markers: MarkerCircle[],
  viewport: Viewport,
): CaptionBox[] {
  const markerBoxes = markers.map(({ x, y, size }) => ({ x, y, width: size, height: size }));
  const captionBoxes: CaptionBox[] = [];
  for (const caption of captions) {
    const { x, y } = projectCoordinates(caption, viewport);
    const width = caption.name.length * CHARACTER_WIDTH;
    const freeBox = CAPTION_OFFSETS.map((offset) => ({
      name: caption.name,
      x,
      y: y + offset,
      width,
      height: BOX_HEIGHT,
    })).find(
      (box) =>
        isBoxInside(box, viewport) &&
        ![...markerBoxes, ...captionBoxes].some((other) => doBoxesOverlap(box, other)),
    );
    if (freeBox) captionBoxes.push(freeBox);
  }
  return captionBoxes;
}
