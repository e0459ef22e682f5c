export { ProcessingScreen as default } from "@/components/processing/ProcessingScreen";
