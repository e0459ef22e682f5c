import { advanceTimers } from "@test/advanceTimers";
import { apiMock, buildProblem, getRequestBodies, replyNever } from "@test/apiMock";
import { buildBookingRequest, buildPractice, buildReport } from "@test/factories";
import { setOnline } from "@test/network";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/render";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

const REQUEST_PATH = "/practices/1-101/request";
// Testing Library's role queries do not recognize Android's native switch.
const SUMMARY_LABEL = "Attach my report summary";
const REPORTS = [buildReport({ id: "latest" }), buildReport({ id: "older" })];
const QUEUED_BOOKING = buildBookingRequest({
  status: "queued",
  sentAt: null,
  nextRequestAt: "2099-01-02T09:41:00.000Z",
});

async function renderForm({ url = REQUEST_PATH, reports = REPORTS } = {}) {
  apiMock.onGet("/practices/1-101").reply(200, buildPractice());
  apiMock.onGet("/reports").reply(200, reports);
  apiMock.onGet("/bookings").reply(200, []);
  apiMock.onPost("/bookings").reply(replyNever);
  await renderApp({ url });
  await screen.findByText("Replies go to sam@example.com");
}

const getNoteField = () => screen.getByLabelText("When suits you?");
const getConsentCheckbox = () => screen.getByRole("checkbox", { name: /^I agree/ });
const getSendButton = () => screen.getByRole("button", { name: "Send request" });

function attachSummary() {
  fireEvent(screen.getByLabelText(SUMMARY_LABEL), "valueChange", true);
}

async function consentAndSend() {
  await userEvent.press(getConsentCheckbox());
  await userEvent.press(getSendButton());
}

describe("fields", () => {
  it("starts with the summary off and consent unticked", async () => {
    await renderForm();

    expect(getConsentCheckbox()).not.toHaveTextContent(/summary/);
    expect(getConsentCheckbox()).not.toBeChecked();
  });

  it("has no summary option without a report", async () => {
    await renderForm({ reports: [] });

    expect(screen.queryByLabelText(SUMMARY_LABEL)).not.toBeOnTheScreen();
  });

  it("appends a quick phrase to the typed note, and counts it", async () => {
    await renderForm();
    fireEvent.changeText(getNoteField(), "Not Tuesday.");

    await userEvent.press(screen.getByRole("checkbox", { name: "Mornings" }));

    expect(getNoteField()).toHaveDisplayValue("Not Tuesday. Mornings suit me.");
    expect(screen.getByText("30 / 300")).toBeOnTheScreen();
  });

  it("asks for consent again when the summary is added", async () => {
    await renderForm();
    await userEvent.press(getConsentCheckbox());

    attachSummary();

    expect(getConsentCheckbox()).toHaveTextContent(/report summary to Park Dental/);
    expect(getConsentCheckbox()).not.toBeChecked();
  });

  it("previews the server's email for the current values", async () => {
    apiMock
      .onPost("/bookings/preview")
      .reply(200, { subject: "Request", replyTo: "sam@example.com", text: "Dear Park Dental," });
    await renderForm();
    fireEvent.changeText(getNoteField(), "Fridays");
    attachSummary();

    await pressButton("See what the practice will get");

    expect(await screen.findByText("Dear Park Dental,")).toBeOnTheScreen();
    expect(getRequestBodies("post", "/bookings/preview")).toEqual([
      { practiceId: "1-101", reportId: "latest", note: "Fridays", includeSummary: true },
    ]);
  });

  it("opens no preview of an invalid note", async () => {
    await renderForm();
    fireEvent.changeText(getNoteField(), "a".repeat(301));

    await pressButton("See what the practice will get");

    expect(screen.queryByText("What the practice will get")).not.toBeOnTheScreen();
  });

  it("asks before Back discards a typed note", async () => {
    await renderForm();
    fireEvent.changeText(getNoteField(), "Fridays");

    await pressButton("Back");

    expect(screen.getByText(/will be lost/)).toBeOnTheScreen();
    expect(screen).toHavePathname(REQUEST_PATH);
  });
});

describe("sending", () => {
  it("sends no report id without the summary", async () => {
    await renderForm({ url: `${REQUEST_PATH}?reportId=older` });
    fireEvent.changeText(getNoteField(), "Fridays");

    await consentAndSend();

    expect(getRequestBodies("post", "/bookings")).toEqual([
      {
        practiceId: "1-101",
        reportId: null,
        note: "Fridays",
        includeSummary: false,
        hasConsent: true,
      },
    ]);
  });

  it.each([
    ["?reportId=older", "older"],
    ["", "latest"],
  ])("with the query %p attaches the %s report", async (query, reportId) => {
    await renderForm({ url: REQUEST_PATH + query });
    attachSummary();

    await consentAndSend();

    expect(getRequestBodies("post", "/bookings")).toMatchObject([
      { reportId, includeSummary: true },
    ]);
  });

  it("sends once on a double tap", async () => {
    await renderForm();
    await userEvent.press(getConsentCheckbox());

    fireEvent.press(getSendButton());
    fireEvent.press(getSendButton());
    await advanceTimers(100);

    expect(getSendButton()).toBeBusy();
    expect(getRequestBodies("post", "/bookings")).toHaveLength(1);
  });

  it("leads to Bookings with a toast, and leaves no way back to the form", async () => {
    await renderForm();
    apiMock.onPost("/bookings").reply(201, QUEUED_BOOKING);
    apiMock.onGet("/bookings").reply(replyNever);
    fireEvent.changeText(getNoteField(), "Fridays");

    await consentAndSend();

    await waitFor(() => expect(screen).toHavePathname("/bookings"));
    expect(screen.getByText("Your request is on its way to Park Dental")).toBeOnTheScreen();
    expect(screen.getByText("Sending")).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });
});

describe("refusals", () => {
  it("sends nothing without consent", async () => {
    await renderForm();

    await userEvent.press(getSendButton());

    expect(await screen.findByRole("alert")).toHaveTextContent(/Please tick the box/);
    expect(getRequestBodies("post", "/bookings")).toEqual([]);
  });

  it.each([
    ["301 characters", "a".repeat(301), /keep this to 300 characters/],
    ["a control character", "a\u0007", /character we can't send/],
  ])("sends nothing when the note has %s", async (_description, note, expectedMessage) => {
    await renderForm();
    fireEvent.changeText(getNoteField(), note);

    await consentAndSend();

    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
    expect(getRequestBodies("post", "/bookings")).toEqual([]);
  });

  it("keeps the note after a network error", async () => {
    await renderForm();
    apiMock.onPost("/bookings").networkError();
    fireEvent.changeText(getNoteField(), "Fridays");

    await consentAndSend();

    expect(await screen.findByRole("alert")).toHaveTextContent(/couldn't reach Toothnote/);
    expect(getNoteField()).toHaveDisplayValue("Fridays");
    expect(getSendButton()).toBeEnabled();
  });

  it("says when to send again after the server reports a duplicate", async () => {
    await renderForm();
    apiMock.onPost("/bookings").reply(409, buildProblem("duplicate_booking"));
    apiMock.onGet("/bookings").reply(200, [QUEUED_BOOKING]);

    await consentAndSend();

    await waitFor(() => expect(getSendButton()).toBeDisabled());
    expect(screen.getByRole("alert")).toHaveTextContent(/from 2 Jan 2099 at 09:41/);
  });

  it("disables Send after the server reports no booking email", async () => {
    await renderForm();
    apiMock.onPost("/bookings").reply(409, buildProblem("no_booking_email"));
    apiMock.onGet("/practices/1-101").reply(200, buildPractice({ acceptsRequests: false }));

    await consentAndSend();

    await waitFor(() => expect(getSendButton()).toBeDisabled());
    expect(screen.getByRole("alert")).toHaveTextContent(/doesn't take requests/);
  });

  it("disables Send with the reason while offline", async () => {
    await renderForm();

    setOnline(false);

    expect(getSendButton()).toBeDisabled();
    expect(screen.getByText("You need a connection to send a request.")).toBeOnTheScreen();
  });
});
