export { PracticeScreen as default } from "@/components/practices/PracticeScreen";
