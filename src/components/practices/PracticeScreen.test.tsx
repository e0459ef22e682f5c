import { apiMock, buildProblem, replyNever } from "@test/apiMock";
import { buildAccount, buildBookingRequest, buildPractice } from "@test/factories";
import { setAppState, setOnline } from "@test/network";
import { buildMatchList, REGISTER_ONLY_FIELDS } from "@test/practiceFactories";
import { pressButton } from "@test/pressButton";
import { renderScreen } from "@test/render";
import { fireEvent, screen } from "@testing-library/react-native";

import type { Practice } from "@/api/generated";

import { PracticeScreen } from "./PracticeScreen";

const PRACTICE_URL = "/practices/1-101";
const ROUTE_OPTIONS = { route: "practices/[id]/index", url: PRACTICE_URL };
const ADDRESS = "12 Park Square, Leeds, LS1 4AP";

async function renderPractice(overrides: Partial<Practice> = {}, options = {}) {
  apiMock.onGet(PRACTICE_URL).reply(200, buildPractice(overrides));
  const result = await renderScreen(<PracticeScreen />, { ...ROUTE_OPTIONS, ...options });
  await screen.findByText(ADDRESS);
  return result;
}

describe("details", () => {
  it.each([
    [{}, "4.6 (212 Google ratings)"],
    [{ googleRating: 5, ratingCount: 1 }, "5.0 (1 Google rating)"],
    [{ ratingCount: 1342 }, "4.6 (1,342 Google ratings)"],
    [{ ratingCount: null }, "4.6 on Google"],
    [{ googleRating: null }, "No rating yet"],
    [{}, "Hygienist"],
    [{ treatments: [] }, "Treatments not listed"],
    [{ hours: [] }, "Hours not listed"],
    [{}, /As of 22 August 2026/],
    [{ nhsAccepting: false }, "Not taking new adult NHS patients"],
    [{ nhsAccepting: null }, "NHS places not listed"],
  ])("with overrides %j shows %p", async (overrides, expectedText) => {
    await renderPractice(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the NHS status for an under-18", async () => {
    await renderPractice({}, { account: buildAccount({ isMinor: true }) });

    expect(screen.getByText("Taking new NHS patients under 18")).toBeOnTheScreen();
  });

  it("marks the device's weekday as today on return to the foreground", async () => {
    await renderPractice();

    jest.setSystemTime(new Date("2027-01-06T10:00:00"));
    setAppState("active");

    expect(screen.getByText(/Today/)).toHaveTextContent("Wednesday · Today");
  });

  it("lists split hours, and the other days as closed", async () => {
    await renderPractice({
      hours: [
        { day: 1, open: "08:30", close: "13:00" },
        { day: 1, open: "14:00", close: "17:30" },
      ],
    });

    expect(screen.getByRole("listitem", { name: /Monday/ })).toHaveTextContent(
      /08:30 – 13:00 14:00 – 17:30/,
    );
    expect(screen.getAllByText("Closed")).toHaveLength(6);
  });

  it("shows the distance when opened from a report's matches", async () => {
    apiMock.onGet("/matches?reportId=r1").reply(200, buildMatchList([buildPractice()]));

    await renderPractice({}, { url: `${PRACTICE_URL}?reportId=r1` });

    expect(await screen.findByText("0.3 km in a straight line")).toBeOnTheScreen();
  });
});

describe("map", () => {
  it("leaves the address alone when the image fails", async () => {
    await renderPractice();

    fireEvent(screen.getByLabelText("Map showing Park Dental"), "error", { nativeEvent: {} });

    expect(screen.queryByLabelText(/^Map/)).not.toBeOnTheScreen();
    expect(screen.getByText(ADDRESS)).toBeOnTheScreen();
  });

  it("is neither cached nor cropped", async () => {
    await renderPractice();

    expect(screen.getByLabelText(/^Map/).props).toMatchObject({
      cachePolicy: "none",
      contentFit: "contain",
    });
  });

  it("shows only the area of an approximate location", async () => {
    const { services } = await renderPractice({ isLocationApproximate: true });

    expect(screen.getByText(/only the local area/)).toBeOnTheScreen();
    expect(services.staticMap.getImageSource).toHaveBeenLastCalledWith(
      expect.objectContaining({ lat: 53.797, lng: -1.547, isApproximate: true }),
    );
  });
});

describe("primary action", () => {
  it("opens the request form with the report's id", async () => {
    await renderPractice({}, { url: `${PRACTICE_URL}?reportId=r1` });

    await pressButton("Request appointment");

    expect(screen).toHavePathnameWithParams(`${PRACTICE_URL}/request?reportId=r1`);
  });

  it.each([
    ["https://example.com/park", "Visit their website"],
    [null, "Get directions"],
  ])("without requests and with websiteUrl %p is %p", async (websiteUrl, expectedLabel) => {
    await renderPractice({ ...REGISTER_ONLY_FIELDS, websiteUrl });

    expect(screen.getByText(/doesn't take requests through Toothnote/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: expectedLabel })).toBeOnTheScreen();
    expect(screen.queryByText("Request appointment")).not.toBeOnTheScreen();
  });

  it("leads to the search when the practice has left the register", async () => {
    await renderPractice({ isListed: false, acceptsRequests: false });
    expect(screen.getByText(/no longer on the register/)).toBeOnTheScreen();
    expect(screen.queryByText(/NHS patients|Opening hours/)).not.toBeOnTheScreen();

    await pressButton("Find another clinic");

    expect(screen).toHavePathname("/clinics");
  });

  it("leads to Bookings within 24 hours of a request", async () => {
    apiMock
      .onGet("/bookings")
      .reply(200, [buildBookingRequest({ nextRequestAt: "2099-01-02T09:41:00.000Z" })]);
    await renderPractice();
    expect(await screen.findByText(/another request from 2 Jan 2099 at 09:41/)).toBeOnTheScreen();

    await pressButton("See your request");

    expect(screen).toHavePathname("/bookings");
  });
});

describe("without the practice", () => {
  it("shows a skeleton while loading", async () => {
    apiMock.onGet(PRACTICE_URL).reply(replyNever);

    await renderScreen(<PracticeScreen />, ROUTE_OPTIONS);

    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  it("loads on Retry after an error", async () => {
    apiMock.onGet(PRACTICE_URL).networkErrorOnce().onGet(PRACTICE_URL).reply(200, buildPractice());
    await renderScreen(<PracticeScreen />, ROUTE_OPTIONS);

    await pressButton("Retry");

    expect(await screen.findByText(ADDRESS)).toBeOnTheScreen();
  });

  it("offers the search for an unknown id", async () => {
    apiMock.onGet(PRACTICE_URL).reply(404, buildProblem("not_found"));
    await renderScreen(<PracticeScreen />, ROUTE_OPTIONS);

    await pressButton("Search clinics");

    expect(screen).toHavePathname("/clinics");
  });

  it("asks for a connection while offline", async () => {
    setOnline(false);

    await renderScreen(<PracticeScreen />, ROUTE_OPTIONS);

    expect(screen.getByText("You need a connection to see this practice.")).toBeOnTheScreen();
  });
});
