import type { User } from "../../db/accountTables.ts";
import { isMinorUser } from "../account/profile.ts";
import type { AgeGroup } from "./queries.ts";

export function getAgeGroup(user: User, now: Date): AgeGroup {
  return isMinorUser(user, now) ? "children" : "adults";
}
