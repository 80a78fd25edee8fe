import { createInterface } from "node:readline";
import { parseArgs } from "node:util";

import { createBundledPlanner } from "../src";
import { formatRoutesAsJson, formatRoutesAsText } from "./format";
import { parseTrip } from "./trip";

const USAGE = `Usage: npm run route -- <from> <to> [--class 1-5] [--json]
       npm run route -- --json    (reads "from,to,class" lines from standard input)

A place is an id (istanbul-kadikoy), a name (Kadıköy, "Konya Ereğli") or a plate code (34).`;

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      class: { type: "string" },
      json: { type: "boolean" },
      help: { type: "boolean", short: "h" },
    },
  });
  const planner = createBundledPlanner();
  const formatRoutes = values.json ? formatRoutesAsJson : formatRoutesAsText;

  function printRoutes(fields: readonly string[]): void {
    const trip = parseTrip(fields, values.class);
    console.log(formatRoutes(trip, planner.findRoutes(trip.from.id, trip.to.id, trip.tollClass)));
  }

  if (values.help) {
    console.log(USAGE);
  } else if (positionals.length === 2) {
    printRoutes(positionals);
  } else if (positionals.length === 0 && values.json) {
    for await (const line of createInterface({ input: process.stdin })) {
      if (line.trim()) printRoutes(line.split(","));
    }
  } else {
    throw new Error(`Expected 2 places, got ${positionals.length}\n\n${USAGE}`);
  }
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
