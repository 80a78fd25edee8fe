import { useLocalSearchParams } from "expo-router";

/** Reads a route parameter. A repeated parameter gives its first value; an empty one, undefined. */
export function useStringParam(name: string): string | undefined {
  const value = useLocalSearchParams()[name];
  return (Array.isArray(value) ? value[0] : value) || undefined;
}
