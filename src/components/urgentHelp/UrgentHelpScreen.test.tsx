import { pressButton } from "@test/pressButton";
import { renderScreen } from "@test/render";
import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";

import { UrgentHelpScreen } from "./UrgentHelpScreen";

const openUrl = jest.spyOn(Linking, "openURL");

beforeEach(() => renderScreen(<UrgentHelpScreen />, { account: null }));

it("lists the A&E signs before all other advice", () => {
  const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);

  expect(headings).toEqual([
    "Urgent help",
    "Go to A&E now if",
    "Call a dentist or NHS 111 if",
    "If a tooth is knocked out",
    "Outside England",
  ]);
});

it("dials 111", async () => {
  await pressButton("Call 111");

  expect(openUrl).toHaveBeenCalledWith("tel:111");
});

it.each([
  ["111 online", "https://111.nhs.uk"],
  ["Scotland", "https://www.nhs24.scot"],
  ["Wales", "https://111.wales.nhs.uk"],
  ["Northern Ireland", "https://nidirect.gov.uk/articles/seeing-dentist"],
])("opens the %s link outside the app", async (name, expectedUrl) => {
  await userEvent.press(screen.getByRole("link", { name }));

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});

it("says that Northern Ireland has no 111", () => {
  expect(screen.getByRole("link", { name: "Northern Ireland" })).toHaveTextContent(
    /no 111 service/,
  );
});

it("shows a message when the device cannot make calls", async () => {
  openUrl.mockRejectedValueOnce(new Error("No handler for tel:"));

  await pressButton("Call 111");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Dial 111 from a phone/);
});
