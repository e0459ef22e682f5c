export { NewReportStack as default } from "@/components/questionnaire/NewReportStack";
