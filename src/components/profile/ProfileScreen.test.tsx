import { apiMock, getRequestBodies } from "@test/apiMock";
import { buildAccount } from "@test/factories";
import { setOnline } from "@test/network";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/render";
import { screen, userEvent } from "@testing-library/react-native";

import { queryClient } from "@/api/queryClient";
import { queryKeys } from "@/api/queryKeys";
import { createDraft } from "@/helpers/questionnaire/reportDraft";
import { setDraft, useReportDraftStore } from "@/stores/reportDraftStore";

async function saveChanges(savedAccount: ReturnType<typeof buildAccount>) {
  apiMock.onPut("/account/profile").reply(200, savedAccount);
  await pressButton("Save changes");
  await screen.findByText("Profile saved");
}

beforeEach(async () => {
  setDraft(createDraft("photo"));
  queryClient.setQueryData(queryKeys.questions, []);
  await renderApp({ url: "/more" });
  await pressButton(/^Profile/);
});

it("disables saving until a field changes", () => {
  expect(screen.getByLabelText("Year")).toHaveDisplayValue("1990");
  expect(screen.getByRole("button", { name: "Save changes" })).toBeDisabled();
});

it("shows the saved name on More and keeps the draft", async () => {
  await userEvent.paste(screen.getByLabelText("Name"), "Sam Jones");

  await saveChanges(buildAccount({ displayName: "Sam Jones" }));
  await pressButton("Back");

  expect(screen.getByText("Sam Jones")).toBeOnTheScreen();
  expect(useReportDraftStore.getState().draft).not.toBeNull();
});

it("discards the draft and the cached questions when the age crosses 18", async () => {
  await userEvent.paste(screen.getByLabelText("Year"), String(new Date().getFullYear() - 16));

  await saveChanges(buildAccount({ isMinor: true }));

  expect(useReportDraftStore.getState().draft).toBeNull();
  expect(queryClient.getQueryData(queryKeys.questions)).toBeUndefined();
});

it("explains and saves a withdrawal of consent, and discards the draft", async () => {
  await userEvent.press(screen.getByRole("checkbox"));
  expect(screen.getByText(/can't make new reports/)).toBeOnTheScreen();

  await saveChanges(buildAccount({ hasHealthDataConsent: false }));

  expect(getRequestBodies("put", "/account/profile")).toMatchObject([
    { hasHealthDataConsent: false },
  ]);
  expect(useReportDraftStore.getState().draft).toBeNull();
});

it("disables saving with the reason while offline", async () => {
  await userEvent.paste(screen.getByLabelText("Name"), "Sam Jones");

  setOnline(false);

  expect(screen.getByText("Connect to the internet to save.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save changes" })).toBeDisabled();
});

it.each([
  ["Keep editing", "/profile"],
  ["Leave", "/more"],
])("asks before Back loses an edit: %s ends on %s", async (buttonName, expectedPath) => {
  await userEvent.paste(screen.getByLabelText("Name"), "Sam Jones");

  await pressButton("Back");
  await pressButton(buttonName);

  expect(screen).toHavePathname(expectedPath);
});
