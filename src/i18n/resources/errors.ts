import type { ApiErrorCode } from "@/api/apiError";

const SERVER_FAULT = "Something went wrong on our side. Please try again in a moment.";

export const errors = {
  allowanceUsedUntil: "You've had this month's free report. The next one unlocks on {{date}}.",
  duplicateBookingUntil:
    "You've already sent this practice a request in the last 24 hours. You can send another from {{dateTime}}.",
  codes: {
    network_error: "We couldn't reach Toothnote. Check your connection and try again.",
    unexpected_response: "Something went wrong. Please try again.",
    invalid_request: "Something you entered doesn't look right. Check it and try again.",
    invalid_answers: "Some of your answers need another look. Please go through them again.",
    invalid_date_of_birth: "That date of birth doesn't look right. Please check it.",
    relay_email: "Practices can't reply to Apple's hidden addresses. Please use another email.",
    photo_unreadable: "We couldn't open that photo. Please take it again.",
    invalid_session: "You've been signed out. Please sign in again.",
    invalid_id_token: "We couldn't sign you in. Please try again.",
    profile_incomplete: "Please finish your profile first.",
    consent_required: "Please tick the box to agree before you go on.",
    not_found: "We couldn't find that. It may have been removed.",
    allowance_used: "You've had this month's free report.",
    mode_mismatch: "Your age has changed since you began this report. Please start it again.",
    report_not_editable: "This report can't be changed any more.",
    report_not_ready: "This report isn't ready yet.",
    match_criteria_missing: "Choose a place first, so we know where to look.",
    duplicate_booking: "You've already sent this practice a request in the last 24 hours.",
    booking_not_failed: "This request is already on its way.",
    no_booking_email: "This practice doesn't take requests through Toothnote yet.",
    body_too_large: "That's too long to send. Please shorten it.",
    photo_too_large: "That photo is too big to send. Please take it again.",
    rate_limited: "That's a lot of tries in a short time. Wait a minute and try again.",
    daily_limit_reached: "You've reached the limit of 10 a day. Please try again tomorrow.",
    internal_error: SERVER_FAULT,
    provider_unavailable: "Apple or Google isn't answering right now. Please try again soon.",
    storage_unavailable: SERVER_FAULT,
    database_unavailable: SERVER_FAULT,
  } satisfies Record<ApiErrorCode, string>,
} as const;
