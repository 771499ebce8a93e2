import { projectPosition } from '@sobrou/domain/geo/projection';
import { toScreenPoint } from './camera.js';

/** A pin's touch target is a square of this side, with its tip at the middle of the bottom edge. */
export const PIN_SIZE = 44;
export const LABEL_FONT_SIZES = { store: 12, largeCity: 16, city: 13, neighborhood: 11 };

const CHARACTER_WIDTH_RATIO = 0.56;
const LABEL_PADDING = { store: 0, largeCity: 2, city: 6, neighborhood: 12 };
const MIN_NEIGHBORHOOD_ZOOM = 10;
const MAX_LABEL_LENGTH = 24;

/**
 * Returns `{ x, y, stores }` pins that never overlap: a store joins the first pin that it would touch.
 * The grouping depends on the zoom only, so panning does not change it.
 */
export function layOutPins(stores, camera, size) {
  const pins = [];
  for (const store of stores) {
    const { x, y } = toScreenPoint(projectPosition(store), camera, size);
    const pin = pins.find((other) => Math.abs(other.x - x) < PIN_SIZE && Math.abs(other.y - y) < PIN_SIZE);
    if (pin) pin.stores.push(store);
    else pins.push({ x, y, stores: [store] });
  }
  return pins.filter((pin) => isInside(pin, size));
}

export function isInside({ x, y }, { width, height }, margin = 0) {
  return x >= margin && x <= width - margin && y >= margin && y <= height - margin;
}

function intersectsBox(box, other) {
  return (
    Math.abs(box.x - other.x) < (box.width + other.width) / 2 &&
    Math.abs(box.y - other.y) < (box.height + other.height) / 2
  );
}

function createLabel(kind, name, x, y) {
  const text = name.length > MAX_LABEL_LENGTH ? `${name.slice(0, MAX_LABEL_LENGTH - 1).trimEnd()}…` : name;
  const fontSize = LABEL_FONT_SIZES[kind];
  const padding = 2 * LABEL_PADDING[kind];
  return {
    kind,
    text,
    x,
    y,
    width: text.length * fontSize * CHARACTER_WIDTH_RATIO + padding,
    height: fontSize + padding,
  };
}

/**
 * Returns the centred `{ kind, text, x, y }` labels that fit beside `pins` and the marker at `origin`:
 * store names first, then `places` in their order. A place's label may move a line to find room.
 */
export function layOutLabels({ pins, places, origin, camera, size }) {
  const obstacles = [
    { ...origin, width: 20, height: 20 },
    ...pins.map(({ x, y }) => ({ x, y: y - PIN_SIZE / 2, width: PIN_SIZE - 8, height: PIN_SIZE })),
  ];
  const labels = [];
  function addLabel(kind, name, { x, y }, offsets) {
    const label = offsets
      .map((offsetY) => createLabel(kind, name, x, y + offsetY))
      .find((candidate) => !obstacles.some((obstacle) => intersectsBox(candidate, obstacle)));
    if (!label) return;
    labels.push(label);
    obstacles.push(label);
  }

  for (const pin of pins) {
    if (pin.stores.length === 1) addLabel('store', pin.stores[0].name, pin, [9, -PIN_SIZE - 7]);
  }
  for (const place of places) {
    if (place.kind === 'neighborhood' && camera.zoom < MIN_NEIGHBORHOOD_ZOOM) continue;
    const offsets = place.kind === 'largeCity' ? [0, 24, -24, 36, -PIN_SIZE - 16] : [0, 24, -24];
    addLabel(place.kind, place.name, toScreenPoint(place, camera, size), offsets);
  }
  return labels;
}
