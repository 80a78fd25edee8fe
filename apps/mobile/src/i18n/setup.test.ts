import { createDefaultSettings } from "@yolluk/domain";

import { formatDate } from "./dates";
import { en } from "./en";
import { tr } from "./tr";
import { toUpperCase } from "./upperCase";

function listPlaceholders(node) {
  if (typeof node === "string") return (node.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, listPlaceholders(child)]),
  );
}

it("uses the same placeholders in both languages", () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(tr));
});

it("attaches no Turkish suffix to a placeholder", () => {
  expect(JSON.stringify(tr)).not.toMatch(/\{\{\w+\}\}['’\p{L}]/u);
});

it.each([
  ["tr", "DİZEL"],
  ["en", "DIZEL"],
])("capitalises by the rules of %s", (language, expected) => {
  expect(toUpperCase("Dizel", language)).toBe(expected);
});

it.each([
  ["tr", "11 Kasım 2026"],
  ["en", "11 November 2026"],
])("formats a date in %s", (language, expected) => {
  expect(formatDate("2026-11-11", language)).toBe(expected);
});

it.each([
  ["tr", "tr"],
  ["de", "en"],
  [null, "en"],
])("starts a device whose language is %s in %s", (languageCode, expected) => {
  expect(createDefaultSettings(languageCode).language).toBe(expected);
});
