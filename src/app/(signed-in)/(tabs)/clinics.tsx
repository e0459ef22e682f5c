export { ClinicsScreen as default } from "@/components/practices/ClinicsScreen";
