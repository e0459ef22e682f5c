export { LocationScreen as default } from "@/components/matches/LocationScreen";
