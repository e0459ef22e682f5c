import { advanceTimers } from "@test/advanceTimers";
import { apiMock, buildProblem, replyNever } from "@test/apiMock";
import { buildPractice } from "@test/factories";
import { setOnline } from "@test/network";
import { buildMatchList, REGISTER_ONLY_FIELDS } from "@test/practiceFactories";
import { pressButton } from "@test/pressButton";
import { renderScreen } from "@test/render";
import { screen, userEvent, waitFor } from "@testing-library/react-native";

import type { MatchList } from "@/api/generated";

import { MatchesScreen } from "./MatchesScreen";

const MATCHES_URL = "/matches?reportId=r1";

function renderMatches(matchList?: MatchList) {
  if (matchList) apiMock.onGet(MATCHES_URL).reply(200, matchList);
  return renderScreen(<MatchesScreen />, {
    route: "reports/[id]/matches",
    url: "/reports/r1/matches",
  });
}

function findMatchCard() {
  return screen.findByRole("button", { name: /Park Dental/ });
}

describe("a match", () => {
  it.each(["0.3 km", "4.6 (212)", "Taking NHS patients", "Takes requests"])(
    "shows %p when its details are known",
    async (expectedText) => {
      await renderMatches(buildMatchList([buildPractice()]));

      expect(await findMatchCard()).toHaveTextContent(expectedText, { exact: false });
    },
  );

  it("claims nothing that the register does not hold", async () => {
    await renderMatches(buildMatchList([buildPractice(REGISTER_ONLY_FIELDS)]));

    const card = await findMatchCard();

    expect(card).toHaveTextContent(/No rating yet.*No requests in app/);
    expect(card).not.toHaveTextContent(/NHS|Open/);
  });

  it("updates its opening status as time passes", async () => {
    await renderMatches(buildMatchList([buildPractice()]));
    await findMatchCard();
    jest.setSystemTime(new Date("2027-01-04T17:28:00"));
    await advanceTimers(60_000);
    expect(screen.getByText("Open until 17:30")).toBeOnTheScreen();

    await advanceTimers(120_000);

    expect(screen.getByText("Closed until Tuesday")).toBeOnTheScreen();
  });

  it("shows an approximate location's distance as approximate", async () => {
    await renderMatches(buildMatchList([buildPractice({ isLocationApproximate: true })]));

    expect(await findMatchCard()).toHaveTextContent(/under 1 km/);
    expect(screen.getByText(/These distances are rough/)).toBeOnTheScreen();
  });

  it("shows that it offers the chosen treatment", async () => {
    await renderMatches(
      buildMatchList([buildPractice()], { priority: "treatment", treatment: "Fillings" }),
    );

    expect(await findMatchCard()).toHaveTextContent(/Offers fillings/);
  });

  it("opens its practice with the report's id", async () => {
    await renderMatches(buildMatchList([buildPractice()]));

    await userEvent.press(await findMatchCard());

    expect(screen).toHavePathnameWithParams("/practices/1-101?reportId=r1");
  });
});

describe("the list", () => {
  const practices = [buildPractice(), buildPractice({ id: "1-202", name: "Abbey Dental" })];

  it("keeps the server's order", async () => {
    await renderMatches(buildMatchList(practices));

    const [firstName, secondName] = await screen.findAllByText(/ Dental$/);

    expect(firstName).toHaveTextContent("Park Dental");
    expect(secondName).toHaveTextContent("Abbey Dental");
  });

  it("states the order and that distances are straight-line", async () => {
    await renderMatches(buildMatchList(practices, { priority: "nhs" }));

    expect(
      await screen.findByText(
        "2 practices, nearest first, then NHS availability. Distances are in a straight line.",
      ),
    ).toBeOnTheScreen();
  });

  it("says so when no match has data for the priority", async () => {
    const unratedPractices = practices.map((practice) => ({ ...practice, googleRating: null }));

    await renderMatches(buildMatchList(unratedPractices, { priority: "rating" }));

    expect(await screen.findByText("None of these has a rating yet.")).toBeOnTheScreen();
    expect(screen.queryByText(/then rating/)).not.toBeOnTheScreen();
  });

  it("says so when the radius was widened", async () => {
    await renderMatches(buildMatchList(practices, { radiusKm: 50 }));

    expect(await screen.findByText(/this list goes up to 50 km/)).toBeOnTheScreen();
  });

  it("offers another place when nothing is within 50 km", async () => {
    await renderMatches(buildMatchList([], { radiusKm: 50 }));
    expect(await screen.findByText("No practices within 50 km")).toBeOnTheScreen();

    await pressButton("Choose another place");

    expect(screen).toHavePathname("/reports/r1/location");
  });

  it("returns to the location step to change the place or priority", async () => {
    await renderMatches(buildMatchList(practices));

    await pressButton("Change place or priority");

    expect(screen).toHavePathname("/reports/r1/location");
  });
});

describe("without matches", () => {
  it("redirects to the location step when no place is confirmed", async () => {
    apiMock.onGet(MATCHES_URL).reply(409, buildProblem("match_criteria_missing"));

    await renderMatches();

    await waitFor(() => expect(screen).toHavePathname("/reports/r1/location"));
  });

  it("shows a skeleton while loading", async () => {
    apiMock.onGet(MATCHES_URL).reply(replyNever);

    await renderMatches();

    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  it("loads on Retry after an error", async () => {
    apiMock.onGet(MATCHES_URL).networkErrorOnce();
    await renderMatches(buildMatchList([buildPractice()]));

    await pressButton("Retry");

    expect(await findMatchCard()).toBeOnTheScreen();
  });

  it("asks for a connection while offline", async () => {
    setOnline(false);

    await renderMatches();

    expect(screen.getByText("You need a connection to see your matches.")).toBeOnTheScreen();
  });
});
