export { ToothListScreen as default } from "@/components/reports/ToothListScreen";
