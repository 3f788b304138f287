import type { Coordinates } from '../../domain/geography';
import { projectCoordinates, type ScreenPoint, type Viewport } from '../../domain/mapViewport';

export interface PlotCaption extends Coordinates {
  name: string;
}

interface Box extends ScreenPoint {
  width: number;
}

/** `x` and `y` are the centre of the text. */
export type CaptionBox = Box & { name: string };

const CHARACTER_WIDTH = 7;
const MARKER_SIZE = 24;
const BOX_HEIGHT = 20;
const CAPTION_OFFSETS = [24, -24];

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < BOX_HEIGHT
  );
}

function isBoxInside({ x, y, width }: Box, viewport: Viewport): boolean {
  return (
    x > width / 2 && x < viewport.width - width / 2 && y > BOX_HEIGHT && y < viewport.height - BOX_HEIGHT
  );
}

/** Puts each caption under or over its point, and leaves out one that would cover a marker or a caption. */
export function layOutCaptions(
  captions: PlotCaption[],
  markerPoints: ScreenPoint[],
  viewport: Viewport,
): CaptionBox[] {
  const markerBoxes = markerPoints.map((point) => ({ ...point, width: MARKER_SIZE }));
  const captionBoxes: CaptionBox[] = [];
  for (const caption of captions) {
    const { x, y } = projectCoordinates(caption, viewport);
    const width = caption.name.length * CHARACTER_WIDTH;
    const freeBox = CAPTION_OFFSETS.map((offset) => ({ name: caption.name, x, y: y + offset, width })).find(
      (box) =>
        isBoxInside(box, viewport) &&
        ![...markerBoxes, ...captionBoxes].some((other) => doBoxesOverlap(box, other)),
    );
    if (freeBox) captionBoxes.push(freeBox);
  }
  return captionBoxes;
}
