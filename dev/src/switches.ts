import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

const SWITCHES_KEY = "yolluk-dev/switches";

export const SWITCH_VALUES = {
  billing: ["normal", "slow", "unavailable", "refused", "expired"],
  catalog: ["normal", "slow", "unreachable"],
  ads: ["available", "unavailable"],
  consent: ["granted", "refused"],
  roads: ["bundled", "fixture"],
} as const;

export type SwitchName = keyof typeof SWITCH_VALUES;
export type Switches = { [Name in SwitchName]: (typeof SWITCH_VALUES)[Name][number] };

export const useSwitches = create<Switches>(() => ({
  billing: "normal",
  catalog: "normal",
  ads: "available",
  consent: "granted",
  roads: "bundled",
}));

export async function loadSwitches(): Promise<void> {
  useSwitches.setState(JSON.parse((await AsyncStorage.getItem(SWITCHES_KEY)) ?? "{}"));
}

export async function setSwitch(name: SwitchName, value: string): Promise<void> {
  useSwitches.setState({ [name]: value });
  await AsyncStorage.setItem(SWITCHES_KEY, JSON.stringify(useSwitches.getState()));
}
