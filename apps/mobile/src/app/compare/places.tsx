export { ComparePlaceScreen as default } from "@/features/compare/ComparePlaceScreen";
