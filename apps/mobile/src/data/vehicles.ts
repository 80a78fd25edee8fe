import { FREE_LIMITS, vehicleSchema, type Vehicle, type VehicleFields } from "@yolluk/domain";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";

import { verifyPro } from "./entitlement";
import { updateSettings, useSettings } from "./settings";
import { VEHICLES_KEY } from "./storage/keys";
import { readRecords, writeRecords } from "./storage/recordStorage";

/** In creation order. */
export const useVehicles = create<{ vehicles: Vehicle[] }>(() => ({ vehicles: [] }));

export async function loadVehicles(): Promise<void> {
  useVehicles.setState({ vehicles: await readRecords(VEHICLES_KEY, vehicleSchema) });
}

function getVehicles(): Vehicle[] {
  return useVehicles.getState().vehicles;
}

function saveVehicles(vehicles: Vehicle[]): void {
  void writeRecords(VEHICLES_KEY, vehicles);
  useVehicles.setState({ vehicles });
}

export function findVehicle(id: string): Vehicle | undefined {
  return getVehicles().find((vehicle) => vehicle.id === id);
}

/** Falls back to the first vehicle, so the two keys need not be written atomically. */
function selectActiveVehicle(vehicles: Vehicle[], activeId: string | null): Vehicle | undefined {
  return vehicles.find((vehicle) => vehicle.id === activeId) ?? vehicles[0];
}

export function useActiveVehicle(): Vehicle | undefined {
  const activeId = useSettings((settings) => settings.activeVehicleId);
  return useVehicles(({ vehicles }) => selectActiveVehicle(vehicles, activeId));
}

export function activateVehicle(id: string): void {
  updateSettings({ activeVehicleId: id });
}

function isAtFreeLimit(): boolean {
  return getVehicles().length >= FREE_LIMITS.vehicleCount;
}

export async function canAddVehicle(): Promise<boolean> {
  return !isAtFreeLimit() || verifyPro();
}

export async function addVehicle(fields: VehicleFields): Promise<"added" | "limitReached"> {
  // Below the limit nothing is awaited, so concurrent calls cannot both pass the check.
  if (isAtFreeLimit() && !(await verifyPro())) return "limitReached";
  const vehicle = { id: randomUUID(), ...fields, createdAt: new Date().toISOString() };
  saveVehicles([...getVehicles(), vehicle]);
  return "added";
}

export function updateVehicle(id: string, changes: Partial<VehicleFields>): void {
  saveVehicles(
    getVehicles().map((vehicle) => (vehicle.id === id ? { ...vehicle, ...changes } : vehicle)),
  );
}

/** If the vehicle was active, the next one becomes active; after the last comes the first. */
export function deleteVehicle(id: string): void {
  const vehicles = getVehicles();
  const wasActive =
    selectActiveVehicle(vehicles, useSettings.getState().activeVehicleId)?.id === id;
  const index = vehicles.findIndex((vehicle) => vehicle.id === id);
  saveVehicles(vehicles.filter((vehicle) => vehicle.id !== id));
  if (wasActive) updateSettings({ activeVehicleId: vehicles[index + 1]?.id ?? null });
}
