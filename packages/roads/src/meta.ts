import type { DatasetMeta } from "@yolluk/domain/route";

import meta from "../data/meta.json";

export const DATASET_META: DatasetMeta = meta;
