export { HomeScreen as default } from "@/features/trip/HomeScreen";
