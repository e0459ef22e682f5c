export { FeedbackScreen as default } from "@/components/more/SupportMessageScreen";
