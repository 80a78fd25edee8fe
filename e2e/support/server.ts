import { once } from "node:events";
import { createServer, type Server } from "node:http";

import sirv from "sirv";
import which from "which";

export interface StaticServer {
  url: string;
  server: Server;
}

/** Serves a web export on a free loopback port, with `index.html` for unknown paths. */
export async function serveExport(directory: string): Promise<StaticServer> {
  const server = createServer(sirv(directory, { single: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as { port: number };
  return { url: `http://127.0.0.1:${port}`, server };
}

export function findChromium(): string {
  const path = [process.env.CHROMIUM_PATH ?? "chromium", "chromium-browser", "google-chrome"]
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!path) throw new Error("Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.");
  return path;
}
