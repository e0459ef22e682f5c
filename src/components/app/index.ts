export { ActionBar } from "./ActionBar";
export { ExternalLinkRow } from "./ExternalLinkRow";
export { QueryState } from "./QueryState";
export { Screen } from "./Screen";
export { ScreenHeader } from "./ScreenHeader";
export { ScreenTitle } from "./ScreenTitle";
export { SubmitBar } from "./SubmitBar";
export { UnsavedChangesGuard } from "./UnsavedChangesGuard";
