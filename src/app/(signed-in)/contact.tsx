export { ContactScreen as default } from "@/components/more/SupportMessageScreen";
