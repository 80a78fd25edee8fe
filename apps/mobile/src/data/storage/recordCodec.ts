import { z } from "zod/v3";

const FORMAT_VERSION = 1;

export type RecordSchema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

export interface DecodedRecords<T> {
  status: "intact" | "damaged" | "newerVersion";
  /** Every record that passed the schema. */
  records: T[];
}

const headerSchema = z.object({ version: z.number() });
const envelopeSchema = z.object({ records: z.array(z.unknown()) });

/** Valid JSON with one record on each line, so that truncated text keeps its complete records. */
export function encodeRecords(records: readonly unknown[]): string {
  const lines = records.map((record) => JSON.stringify(record));
  return `{"version":${FORMAT_VERSION},"records":[\n${lines.join(",\n")}\n]}`;
}

function parseJsonOrUndefined(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Rebuilds the envelope from the lines of `text` that still parse. */
function salvageEnvelope(text: string): unknown {
  const [headerLine, ...recordLines] = text.split("\n");
  return {
    version: headerSchema.safeParse(parseJsonOrUndefined(`${headerLine}]}`)).data?.version,
    records: recordLines.map((line) => parseJsonOrUndefined(line.replace(/,$/, ""))),
  };
}

export function decodeRecords<T>(text: string, schema: RecordSchema<T>): DecodedRecords<T> {
  const json = parseJsonOrUndefined(text);
  const envelope = json ?? salvageEnvelope(text);

  const version = headerSchema.safeParse(envelope).data?.version;
  if (version !== undefined && version > FORMAT_VERSION) {
    return { status: "newerVersion", records: [] };
  }

  const candidates = envelopeSchema.safeParse(envelope).data?.records;
  const records = (candidates ?? []).flatMap((candidate) => {
    const result = schema.safeParse(candidate);
    return result.success ? [result.data] : [];
  });
  const isIntact =
    json !== undefined && version === FORMAT_VERSION && records.length === candidates?.length;
  return { status: isIntact ? "intact" : "damaged", records };
}
