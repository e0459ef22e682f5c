export { RequestScreen as default } from "@/components/bookings/RequestScreen";
