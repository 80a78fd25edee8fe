import { spawnSync } from "node:child_process";
import { join } from "node:path";
import { describe, expect, it } from "vitest";

function runCli(cliArguments, input = "") {
  const nodeArguments = ["--import", "tsx", join(import.meta.dirname, "main.ts"), ...cliArguments];
  return spawnSync(process.execPath, nodeArguments, { input, encoding: "utf8" });
}

describe("route command", () => {
  it("prints the trip given as arguments", () => {
    expect(runCli(["istanbul", "izmir", "--class", "2"]).stdout).toContain(
      "İstanbul → İzmir, class 2",
    );
  });

  it("prints one JSON line for each non-blank input line", () => {
    const { stdout } = runCli(["--json"], "istanbul,izmir,1\r\n\nankara, bursa, 3\n");
    const suggestions = stdout
      .trim()
      .split("\n")
      .map((line) => JSON.parse(line).suggested);
    expect(suggestions).toEqual(["fastest", "stateTolls"]);
  });

  it("fails with a one-line error for an unknown place", () => {
    expect(runCli(["istanbul", "atlantis"])).toMatchObject({
      status: 1,
      stderr: 'Unknown place id "atlantis"\n',
    });
  });

  it("fails with the usage when a place is missing", () => {
    expect(runCli(["istanbul"])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("Usage:"),
    });
  });
});
