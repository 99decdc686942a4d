import { darker, lighter } from '../colors.js';
import { line, move, shape } from '../svg.js';

// Rooms are measured in centimetres: x from the left wall, y up, z out from the back wall.
export const ROOM = { width: 540, height: 265, depth: 380 };

const DISTANCE = 640;

export const createCamera = ({ eyeX, eyeY = 150, zoom, centre, horizon }) => {
  const scaleAt = (z) => (zoom * DISTANCE) / (DISTANCE - z);
  const vanishingX = centre + (eyeX - ROOM.width / 2) * zoom;
  const project = ([x, y, z]) => [
    vanishingX + (x - eyeX) * scaleAt(z),
    horizon + (eyeY - y) * scaleAt(z),
  ];
  const trace = (points) => `M${points.map(project).join(' ')}Z`;

  const hang = (x, y, z, drawing) => move(...project([x, y, z]), drawing, scaleAt(z));

  // Outlines of rectangles on the three planes, each given by two ranges and a position.
  const level = ([x1, x2], y, [z1, z2]) =>
    trace([
      [x1, y, z1],
      [x2, y, z1],
      [x2, y, z2],
      [x1, y, z2],
    ]);
  const side = (x, [y1, y2], [z1, z2]) =>
    trace([
      [x, y1, z1],
      [x, y2, z1],
      [x, y2, z2],
      [x, y1, z2],
    ]);
  const front = ([x1, x2], [y1, y2], z) =>
    trace([
      [x1, y1, z],
      [x2, y1, z],
      [x2, y2, z],
      [x1, y2, z],
    ]);

  const box = (xs, ys, zs, color, rounding = 0.5) => {
    const face = (outline, fill) => line(outline, fill, rounding, fill);
    return [
      eyeX < xs[0] && face(side(xs[0], ys, zs), darker(color)),
      eyeX > xs[1] && face(side(xs[1], ys, zs), darker(color, 0.1)),
      eyeY < ys[0] && face(level(xs, ys[0], zs), darker(color, 0.25)),
      face(front(xs, ys, zs[1]), color),
      eyeY > ys[1] && face(level(xs, ys[1], zs), lighter(color, 0.18)),
    ];
  };

  return {
    trace,
    level,
    side,
    front,
    box,
    hang,
    stand: (x, z, drawing) => hang(x, 0, z, drawing),
    mount: (x, y, drawing) => hang(x, y, 0, drawing),
    suspend: (x, z, drawing) => hang(x, ROOM.height, z, drawing),
    lay: (xs, zs, fill) => shape(level(xs, 0, zs), fill),
  };
};

export const chooseCamera = ({ random }, { close = false } = {}) =>
  createCamera({
    eyeX: random.int(220, 360),
    zoom: random.int(172, 190) / 100 + (close ? 0.14 : 0),
    centre: 600 + random.int(0, close ? 45 : 80),
    horizon: 328,
  });
