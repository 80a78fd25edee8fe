export { TripPlaceScreen as default } from "@/features/trip/TripPlaceScreen";
