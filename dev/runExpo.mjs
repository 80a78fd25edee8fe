// Runs the Expo CLI on the dev project without network access. EXPO_OFFLINE=0 turns that off.
import { spawnSync } from "node:child_process";
import { cpSync } from "node:fs";
import { createRequire } from "node:module";

const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
const defaultEnvironment = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // Headless mode hides the QR code, so it is used only without a terminal.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1",
};

process.chdir(import.meta.dirname);
// Expo reads the HTML template only from inside the project.
cpSync("../apps/mobile/public", "public", { recursive: true });

const { status } = spawnSync(process.execPath, [expoCli, ...process.argv.slice(2)], {
  env: { ...defaultEnvironment, ...process.env },
  stdio: "inherit",
});
process.exit(status ?? 1);
