/** Runs each JSON track of a directory through the app's filters, and prints one JSON line per track. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

import { buildTrack } from '@/utils/geo/trackSampler';
import { calculateTrackStatistics } from '@/utils/geo/trackStatistics';

const fixesSchema = z.array(
  z.object({
    lat: z.number(),
    lng: z.number(),
    ele: z.number().nullable().default(null),
    t: z.number(),
    accuracyM: z.number().nullish(),
  }),
);

function evaluateFile(directory: string, file: string): void {
  const content: unknown = JSON.parse(readFileSync(join(directory, file), 'utf8'));
  if (!Array.isArray(content)) {
    console.error(`${file}: skipped, because it is not an array of fixes`);
    return;
  }
  const { distanceM, elevationGainM, gapCount } = calculateTrackStatistics(
    buildTrack(fixesSchema.parse(content)),
  );
  const rounded = { distanceM: Math.round(distanceM), elevationGainM: Math.round(elevationGainM) };
  console.log(JSON.stringify({ file, ...rounded, gapCount }));
}

const directory = process.argv[2];
if (!directory) {
  console.error('Usage: npm run evaluate:tracks -- DIRECTORY');
  process.exit(2);
}

const files = readdirSync(directory).filter((file) => file.endsWith('.json'));
for (const file of files.sort()) {
  try {
    evaluateFile(directory, file);
  } catch (error) {
    console.error(`${file}: ${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}`);
    process.exitCode = 1;
  }
}
