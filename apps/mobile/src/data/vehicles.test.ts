import { renderHook } from "@testing-library/react-native";
import { buildVehicle } from "@yolluk/domain/test-support";

import { loadDevice } from "@test/appData";
import { buildVehicles, EXPIRED, LIFETIME } from "@test/storedTexts";

import {
  activateVehicle,
  addVehicle,
  deleteVehicle,
  updateVehicle,
  useActiveVehicle,
} from "./vehicles";

function addNamedVehicle(name) {
  const { id: _id, ...fields } = buildVehicle({ name });
  return addVehicle(fields);
}

function getActiveName() {
  const { result, unmount } = renderHook(useActiveVehicle);
  unmount();
  return result.current?.name;
}

it("keeps the first vehicle active when a second is added", async () => {
  await loadDevice();
  await addNamedVehicle("First");
  await addNamedVehicle("Second");
  expect(getActiveName()).toBe("First");
});

it("holds the free limit under concurrent adds", async () => {
  await loadDevice({ vehicles: buildVehicles(1) });
  expect(await Promise.all([addNamedVehicle("A"), addNamedVehicle("B")])).toEqual([
    "added",
    "limitReached",
  ]);
});

it.each([
  ["added", LIFETIME],
  ["limitReached", EXPIRED],
])("returns %s for a third vehicle, by entitlement", async (expected, entitlement) => {
  await loadDevice({ vehicles: buildVehicles(2), entitlement });
  expect(await addNamedVehicle("Third")).toBe(expected);
});

it("keeps vehicles above the limit usable after a lapse", async () => {
  await loadDevice({ vehicles: buildVehicles(4), entitlement: EXPIRED });
  updateVehicle("vehicle-4", { name: "Renamed" });
  activateVehicle("vehicle-4");
  expect(getActiveName()).toBe("Renamed");
});

it.each([
  ["vehicle-2", "vehicle-2", "Car 3"],
  ["vehicle-3", "vehicle-3", "Car 1"],
  ["vehicle-3", "vehicle-1", "Car 3"],
])("with %s active, deleting %s leaves %s active", async (activeVehicleId, deletedId, expected) => {
  await loadDevice({ vehicles: buildVehicles(3), settings: { activeVehicleId } });
  deleteVehicle(deletedId);
  expect(getActiveName()).toBe(expected);
});

it("has no active vehicle after the last is deleted", async () => {
  await loadDevice({ vehicles: buildVehicles(1) });
  deleteVehicle("vehicle-1");
  expect(getActiveName()).toBeUndefined();
});
