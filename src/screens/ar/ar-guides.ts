import {
  createCompassMarks,
  createHorizonLine,
  type GuideLine,
  type GuideMark,
  type SkyGuides,
  toLineEnds,
} from '@/components/sky/sky-guides';
import { listHorizonEvents } from '@/components/timeline/horizon-events';
import { getHourTicksMs } from '@/components/timeline/timeline-scale';
import type { TimelineSource } from '@/components/timeline/timeline-source';
import { computePosition } from '@/domain/astronomy/position';
import { toDirectionVector } from '@/domain/sky/camera-projection';
import type { Body, TimedPosition } from '@/domain/types';
import type { Formatter } from '@/helpers/formatter';

interface ArGuideOptions {
  source: TimelineSource;
  bodies: Body[];
  timeZoneId: string;
  northOffsetDeg: number | null;
  formatter: Formatter;
}

/** Returns the whole path faintly, and its part above the horizon in full. */
const createPathLines = ({ plan }: TimelineSource, body: Body): GuideLine[] => {
  const { path, rises, sets } = plan[body];
  const crossings = [...rises, ...sets];
  const positions = [...path, ...crossings].sort((a, b) => a.timeMs - b.timeMs);
  const isUp = (position: TimedPosition): boolean => position.altitudeDeg > 0 || crossings.includes(position);
  const upperLineEnds = positions
    .slice(1)
    .map((end, index) => [positions[index]!, end])
    .filter((segment) => segment.every(isUp))
    .flatMap(toLineEnds);
  return [
    { lineEnds: toLineEnds(positions), color: body, widthPx: 1.2, opacity: 0.45 },
    { lineEnds: upperLineEnds, color: body, widthPx: 2.5, opacity: 1 },
  ];
};

const createHourMarks = ({ source, timeZoneId, formatter }: ArGuideOptions, body: Body): GuideMark[] =>
  getHourTicksMs(source.plan.range, timeZoneId, 1)
    .map((timeMs) => computePosition(body, source.observer, timeMs))
    .filter(({ altitudeDeg }) => altitudeDeg > 0)
    .map((position) => ({
      direction: toDirectionVector(position),
      text: formatter.formatTime(position.timeMs),
      color: body,
      dotRadiusPx: 4,
    }));

const createEventMarks = ({ source, bodies, formatter }: ArGuideOptions): GuideMark[] =>
  listHorizonEvents(source.plan, bodies).flatMap(({ label, color, position }) =>
    position
      ? {
          direction: toDirectionVector(position),
          text: `${label} ${formatter.formatTime(position.timeMs)}`,
          color,
          dotRadiusPx: 5.5,
        }
      : [],
  );

/** The horizon with its compass points, and each body's path with its hours, rises and sets. */
export const createArGuides = (options: ArGuideOptions): SkyGuides => ({
  lines: [
    createHorizonLine('primary', 0.8),
    ...options.bodies.flatMap((body) => createPathLines(options.source, body)),
  ],
  marks: [
    ...createEventMarks(options),
    ...createCompassMarks(16, options.northOffsetDeg),
    ...options.bodies.flatMap((body) => createHourMarks(options, body)),
  ],
});
