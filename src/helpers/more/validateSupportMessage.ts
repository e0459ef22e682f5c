import { zFeedbackInput } from "@/api/generated/zod.gen";
import { i18n } from "@/i18n/i18n";

const bodySchema = zFeedbackInput.shape.body;

export const SUPPORT_MESSAGE_MAX_LENGTH = bodySchema.maxLength ?? undefined;

/** Returns the user-facing error for `body`, or undefined when the API accepts it. */
export function validateSupportMessage(body: string): string | undefined {
  const t = i18n.getFixedT(null, "more", "support");
  switch (bodySchema.safeParse(body.trim()).error?.issues[0]?.code) {
    case undefined:
      return undefined;
    case "too_small":
      return t("bodyMissing");
    case "too_big":
      return t("bodyTooLong", { limit: String(SUPPORT_MESSAGE_MAX_LENGTH) });
    default:
      return t("bodyInvalid");
  }
}
