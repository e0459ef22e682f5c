export { ActionBar } from "./ActionBar";
export { QueryState } from "./QueryState";
export { Screen } from "./Screen";
export { ScreenHeader } from "./ScreenHeader";
export { ScreenTitle } from "./ScreenTitle";
