import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createStopDetector, detectStops, type Fix, type Geofence } from '@cobbletale/domain';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const STOPS_SUFFIX = '.stops.csv';

const numberSchema = z.string().min(1).transform(Number).pipe(z.number());
const stopRowSchema = z.object({ lat: numberSchema, lng: numberSchema, radius_m: numberSchema });
const fixRowSchema = z.object({
  t_s: numberSchema,
  lat: numberSchema,
  lng: numberSchema,
  accuracy_m: z.union([numberSchema, z.enum(['', 'NaN']).transform(() => null)]),
});

function readRows<Row>(path: string, rowSchema: z.ZodType<Row>): Row[] {
  const records = parse(readFileSync(path), {
    bom: true,
    trim: true,
    skip_empty_lines: true,
    columns: (names: string[]) => names.map((name) => name.toLowerCase()),
  });
  if (records.length === 0) throw new Error(`${path} has no data rows`);
  return records.map((record, index) => {
    const { data, error } = rowSchema.safeParse(record);
    if (error) throw new Error(`${path}, data row ${index + 1}:\n${z.prettifyError(error)}`);
    return data;
  });
}

/** Prints one JSON line for each detection that the fixes in `NAME.csv` cause. */
function replayWalk(directory: string, walk: string): void {
  const geofences = readRows(join(directory, walk + STOPS_SUFFIX), stopRowSchema).map(
    ({ lat, lng, radius_m }, index): Geofence => ({
      stopId: String(index),
      centre: { lat, lng },
      radiusM: radius_m,
    }),
  );
  let detector = createStopDetector(geofences);
  for (const { t_s, lat, lng, accuracy_m } of readRows(
    join(directory, `${walk}.csv`),
    fixRowSchema,
  )) {
    const fix: Fix = { lat, lng, accuracyM: accuracy_m, timestampMs: t_s * 1000 };
    const result = detectStops(detector, fix);
    detector = result.detector;
    for (const { stopId, kind } of result.detections) {
      console.log(JSON.stringify({ walk, t: t_s, stop: Number(stopId), event: kind }));
    }
  }
}

function replayDirectory(directory: string | undefined): void {
  const stopFileNames = directory
    ? readdirSync(directory).filter((name) => name.endsWith(STOPS_SUFFIX))
    : [];
  if (!directory || stopFileNames.length === 0) {
    throw new Error(
      `Usage: npm run replay -- DIRECTORY, which holds NAME.csv and NAME${STOPS_SUFFIX}`,
    );
  }
  for (const fileName of stopFileNames)
    replayWalk(directory, fileName.slice(0, -STOPS_SUFFIX.length));
}

try {
  replayDirectory(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
