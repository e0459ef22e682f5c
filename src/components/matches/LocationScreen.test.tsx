import AsyncStorage from "@react-native-async-storage/async-storage";
import { advanceTimers } from "@test/advanceTimers";
import { apiMock, buildProblem, getRequestBodies } from "@test/apiMock";
import { buildReport } from "@test/factories";
import { setOnline } from "@test/network";
import { pressButton } from "@test/pressButton";
import { renderScreen } from "@test/render";
import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { Priority } from "@/api/generated";
import { clearUserData } from "@/stores/clearUserData";
import { setLastPlace } from "@/stores/lastPlaceStore";

import { LocationScreen } from "./LocationScreen";

const LEEDS = { placeId: "leeds", label: "Leeds, West Yorkshire", lat: 53.8, lng: -1.55 };
const LEEDS_IN_KENT = { placeId: "leeds-kent", label: "Leeds, Kent", lat: 51.2, lng: 0.6 };
const CRITERIA_URL = "/reports/r1/match-criteria";

function renderLocation(priority: Priority = "rating") {
  const answers = [{ questionId: "priority", value: [priority], title: "", labels: [] }];
  apiMock.onGet("/reports").reply(200, [buildReport(), buildReport({ id: "r1", answers })]);
  apiMock.onGet("/places?q=Leed").reply(200, [LEEDS, LEEDS_IN_KENT]);
  apiMock.onPut(CRITERIA_URL).reply(200, {});
  return renderScreen(<LocationScreen />, {
    route: "reports/[id]/location",
    url: "/reports/r1/location",
  });
}

function typePlace(text: string) {
  fireEvent.changeText(screen.getByLabelText("Town or postcode"), text);
}

async function chooseLeeds() {
  typePlace("Leed");
  await pressButton(/West Yorkshire/);
}

function pressShowMatches() {
  return pressButton("Show matches");
}

describe("place search", () => {
  it("sends no query for fewer than 2 characters, and shows a hint", async () => {
    await renderLocation();

    typePlace(" L ");
    await advanceTimers(1000);

    expect(screen.getByText(/Type 2 or more characters/)).toBeOnTheScreen();
    expect(apiMock.history.get.filter(({ url }) => url?.startsWith("/places"))).toEqual([]);
  });

  it("shows the county of places with the same name", async () => {
    await renderLocation();

    typePlace("Leed");

    expect(await screen.findByRole("button", { name: /Kent/ })).toHaveTextContent(/Leeds/);
    expect(screen.getByRole("button", { name: /West Yorkshire/ })).toHaveTextContent(/Leeds/);
  });

  it("says so when no place is found", async () => {
    apiMock.onGet("/places?q=Qwz").reply(200, []);
    await renderLocation();

    typePlace("Qwz");

    expect(await screen.findByText("We can't find that place")).toBeOnTheScreen();
  });

  it("repeats a failed search on Retry", async () => {
    apiMock.onGet("/places?q=Le").networkErrorOnce().onGet("/places?q=Le").reply(200, [LEEDS]);
    await renderLocation();
    typePlace("Le");

    await pressButton("Retry");

    expect(await screen.findByText("West Yorkshire")).toBeOnTheScreen();
  });

  it("replaces the suggestions with a confirm card", async () => {
    await renderLocation();

    await chooseLeeds();

    expect(screen.getByText("Looking near")).toBeOnTheScreen();
    expect(screen.getByText("West Yorkshire")).toBeOnTheScreen();
    expect(screen.queryByText("Kent")).not.toBeOnTheScreen();
  });
});

describe("confirmation", () => {
  it("preselects the priority from the report's answer", async () => {
    await renderLocation("rating");

    await chooseLeeds();

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/Rating/);
  });

  it("saves the place and the chosen priority, then opens the matches", async () => {
    await renderLocation();
    await chooseLeeds();
    await userEvent.press(screen.getByRole("radio", { name: /NHS availability/ }));

    await pressShowMatches();

    await waitFor(() => expect(screen).toHavePathname("/reports/r1/matches"));
    expect(getRequestBodies("put", CRITERIA_URL)).toEqual([{ placeId: "leeds", priority: "nhs" }]);
  });

  it("asks for a treatment before it saves that priority", async () => {
    await renderLocation("treatment");
    await chooseLeeds();

    await pressButton("Choose a treatment");
    await userEvent.press(screen.getByRole("radio", { name: "Implants" }));
    await pressShowMatches();

    expect(getRequestBodies("put", CRITERIA_URL)).toEqual([
      { placeId: "leeds", priority: "treatment", treatment: "Implants" },
    ]);
  });

  it("keeps the place and shows the error when saving fails", async () => {
    await renderLocation();
    apiMock.onPut(CRITERIA_URL).networkError();
    await chooseLeeds();

    await pressShowMatches();

    expect(await screen.findByRole("alert")).toHaveTextContent(/couldn't reach Toothnote/);
    expect(screen.getByText("West Yorkshire")).toBeOnTheScreen();
  });

  it("disables search and confirmation with the reason while offline", async () => {
    setLastPlace(LEEDS);
    await renderLocation();

    setOnline(false);

    expect(screen.getByLabelText("Town or postcode")).toBeDisabled();
    expect(screen.getByRole("button", { name: "Show matches" })).toBeDisabled();
    expect(screen.getByText("You need a connection to search for a place.")).toBeOnTheScreen();
  });
});

describe("last place", () => {
  it("is stored on the device once confirmed", async () => {
    await renderLocation();
    await chooseLeeds();

    await pressShowMatches();

    expect(await AsyncStorage.getItem("toothnote.lastPlace")).toContain(LEEDS.label);
  });

  it("is offered without a search", async () => {
    setLastPlace(LEEDS_IN_KENT);

    await renderLocation();

    expect(screen.getByText("Last time you looked near")).toBeOnTheScreen();
    expect(screen.getByText("Kent")).toBeOnTheScreen();
  });

  it("asks for a new search when the server no longer has it", async () => {
    setLastPlace(LEEDS);
    await renderLocation();
    apiMock.onPut(CRITERIA_URL).reply(404, buildProblem("not_found"));

    await pressShowMatches();

    expect(await screen.findByRole("alert")).toHaveTextContent(/search for it again/);
  });

  it("is deleted with the user's data", async () => {
    setLastPlace(LEEDS);
    const { services } = await renderLocation();

    await act(() => clearUserData(services));

    expect(await AsyncStorage.getItem("toothnote.lastPlace")).not.toContain("Leeds");
  });
});
