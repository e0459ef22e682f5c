export { UrgentHelpScreen as default } from "@/components/urgentHelp/UrgentHelpScreen";
