import { advanceTimers } from "@test/advanceTimers";
import { apiMock, replyNever } from "@test/apiMock";
import { buildPractice, buildReport } from "@test/factories";
import { setOnline } from "@test/network";
import { pressButton } from "@test/pressButton";
import { renderScreen } from "@test/render";
import { fireEvent, screen } from "@testing-library/react-native";

import { ClinicsScreen } from "./ClinicsScreen";

const SEARCH_URL = "/practices?name=park";

function renderClinics(reports = [buildReport({ id: "latest" }), buildReport({ id: "older" })]) {
  apiMock.onGet("/reports").reply(200, reports);
  return renderScreen(<ClinicsScreen />, { route: "clinics", url: "/clinics" });
}

async function typeName(text: string, delayMs = 500) {
  fireEvent.changeText(screen.getByLabelText("Practice name"), text);
  await advanceTimers(delayMs);
}

function listSearchUrls() {
  return apiMock.history.get.map(({ url }) => url).filter((url) => url?.startsWith("/practices"));
}

it("points to the latest report's matches while idle", async () => {
  await renderClinics();

  await pressButton("Find a clinic");

  expect(screen).toHavePathname("/reports/latest/location");
});

it("points to Home while idle without a report", async () => {
  await renderClinics([]);

  await pressButton("Go to Home");

  expect(screen).toHavePathname("/");
});

it.each(["ab", " ab  "])("sends no query for %p, and shows a hint", async (text) => {
  await renderClinics();

  await typeName(text);

  expect(screen.getByText(/Type 3 or more characters/)).toBeOnTheScreen();
  expect(listSearchUrls()).toEqual([]);
});

it("sends one query for quickly typed text", async () => {
  await renderClinics();

  await typeName("par", 50);
  await typeName("park");

  expect(listSearchUrls()).toEqual([SEARCH_URL]);
});

it("shows a skeleton until the first results arrive", async () => {
  apiMock.onGet(SEARCH_URL).reply(replyNever);
  await renderClinics();

  await typeName("park");

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("lists a result with its town and postcode, and opens it", async () => {
  apiMock.onGet(SEARCH_URL).reply(200, [buildPractice()]);
  await renderClinics();
  await typeName("park");

  await pressButton(/Leeds, LS1 4AP/);

  expect(screen).toHavePathnameWithParams("/practices/1-101");
});

it("keeps newer results when an older response arrives late", async () => {
  const lateReply = [200, [buildPractice({ name: "Parade Dental" })]];
  apiMock
    .onGet("/practices?name=par")
    .reply(() => new Promise((resolve) => setTimeout(resolve, 5000, lateReply)));
  apiMock.onGet(SEARCH_URL).reply(200, [buildPractice()]);
  await renderClinics();

  await typeName("par");
  await typeName("park", 10_000);

  expect(listSearchUrls()).toHaveLength(2);
  expect(screen.getByText("Park Dental")).toBeOnTheScreen();
  expect(screen.queryByText("Parade Dental")).not.toBeOnTheScreen();
});

it("says so when no practice has the name", async () => {
  apiMock.onGet(SEARCH_URL).reply(200, []);
  await renderClinics();

  await typeName("park");

  expect(screen.getByText("No practice by that name")).toBeOnTheScreen();
});

it("suggests adding a town when the results are capped at 20", async () => {
  apiMock.onGet(SEARCH_URL).reply(
    200,
    Array.from({ length: 20 }, (_, index) => buildPractice({ id: `1-${index}` })),
  );
  await renderClinics();

  await typeName("park");

  expect(screen.getByText(/First 20 shown\. Add a town/)).toBeOnTheScreen();
});

it("repeats a failed search on Retry", async () => {
  apiMock.onGet(SEARCH_URL).networkErrorOnce().onGet(SEARCH_URL).reply(200, [buildPractice()]);
  await renderClinics();
  await typeName("park");

  await pressButton("Retry");

  expect(await screen.findByText("Park Dental")).toBeOnTheScreen();
});

it("disables search with the reason while offline", async () => {
  setOnline(false);

  await renderClinics();

  expect(screen.getByLabelText("Practice name")).toBeDisabled();
  expect(screen.getByText("You need a connection to search for a practice.")).toBeOnTheScreen();
});
