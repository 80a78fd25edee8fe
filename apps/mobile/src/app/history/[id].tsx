export { SavedResultScreen as default } from "@/features/result/SavedResultScreen";
