import { apiMock, buildProblem, replyNever } from "@test/apiMock";
import { pressButton } from "@test/pressButton";
import { readStoredText } from "@test/readStoredText";
import { renderApp } from "@test/render";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { COLORS } from "@/tokens/colors";

beforeEach(() => renderApp({ url: "/more" }));

it.each([
  ["Profile, Sam Taylor, sam@example.com", "/profile"],
  ["Urgent help", "/urgent-help"],
  ["Feedback", "/feedback"],
  ["Contact", "/contact"],
  ["About", "/about"],
])("opens the %s row", async (name, expectedPath) => {
  await pressButton(name);

  expect(screen).toHavePathname(expectedPath);
});

it("applies and stores the dark appearance", async () => {
  await pressButton("Appearance");

  await userEvent.press(screen.getByRole("radio", { name: "Dark" }));

  expect(screen.getByRole("heading", { name: "More" })).toHaveStyle({
    color: COLORS.dark.foreground,
  });
  expect(await readStoredText()).toContain('"appearance":"dark"');
});

describe("Delete account", () => {
  beforeEach(() => pressButton("Delete account"));

  it("sends nothing when the confirmation is declined", async () => {
    await pressButton("Keep my account");

    expect(screen.queryByText("Delete your account?")).not.toBeOnTheScreen();
    expect(apiMock.history.delete).toHaveLength(0);
  });

  it("closes the confirmation on Android Back", () => {
    fireEvent(screen.getByText("Delete your account?"), "requestClose");

    expect(screen.queryByText("Delete your account?")).not.toBeOnTheScreen();
  });

  it("cannot be repeated or dismissed while the request is pending", async () => {
    apiMock.onDelete("/account").reply(replyNever);

    await pressButton("Delete my account");
    await pressButton("Delete my account");
    fireEvent(screen.getByText("Delete your account?"), "requestClose");

    expect(screen.getByRole("button", { name: "Delete my account" })).toBeBusy();
    expect(apiMock.history.delete).toHaveLength(1);
  });

  it("confirms the deletion on Welcome", async () => {
    apiMock.onDelete("/account").reply(204);

    await pressButton("Delete my account");

    expect(await screen.findByText(/have been deleted/)).toBeOnTheScreen();
    expect(screen).toHavePathname("/welcome");
  });

  it("stays signed in and shows the failure", async () => {
    apiMock.onDelete("/account").reply(503, buildProblem("storage_unavailable"));

    await pressButton("Delete my account");

    expect(await screen.findByRole("alert")).toHaveTextContent(/deletion didn't finish/);
    expect(screen).toHavePathname("/more");
  });
});
