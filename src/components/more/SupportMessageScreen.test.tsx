import { apiMock, buildProblem, getRequestBodies, replyNever } from "@test/apiMock";
import { setOnline } from "@test/network";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/render";
import { screen, userEvent } from "@testing-library/react-native";

describe.each([
  { kind: "feedback", rowName: "Feedback", fieldLabel: "Your feedback", sentText: /on its way/ },
  {
    kind: "contact",
    rowName: "Contact",
    fieldLabel: "Your message",
    sentText: "We'll reply to sam@example.com.",
  },
])("$kind form", ({ kind, rowName, fieldLabel, sentText }) => {
  async function sendMessage(body: string) {
    await userEvent.paste(screen.getByLabelText(fieldLabel), body);
    await pressButton(/^Send/);
  }

  beforeEach(async () => {
    await renderApp({ url: "/more" });
    await pressButton(rowName);
  });

  it("sends the trimmed message, confirms it and returns to More", async () => {
    apiMock.onPost("/feedback").reply(202);

    await sendMessage(" First line\nSecond line ");
    expect(await screen.findByText(sentText)).toBeOnTheScreen();
    await pressButton("Done");

    expect(getRequestBodies("post", "/feedback")).toEqual([
      { kind, body: "First line\nSecond line" },
    ]);
    expect(screen).toHavePathname("/more");
  });

  it.each([
    ["a blank", " \n ", /Write a few words/],
    ["an overlong", "a".repeat(2001), /Keep it to 2000 characters/],
  ])("rejects %s message inline", async (_description, body, expectedMessage) => {
    await sendMessage(body);

    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
    expect(apiMock.history.post).toHaveLength(0);
  });

  it("sends one request for a double press", async () => {
    apiMock.onPost("/feedback").reply(replyNever);

    await sendMessage("Hello");
    await pressButton(/^Send/);

    expect(apiMock.history.post).toHaveLength(1);
  });

  it("keeps the text after a refusal", async () => {
    apiMock.onPost("/feedback").reply(429, buildProblem("daily_limit_reached"));

    await sendMessage("Hello");

    expect(await screen.findByRole("alert")).toHaveTextContent(/limit of 10 a day/);
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue("Hello");
  });

  it("disables sending with the reason while offline", () => {
    setOnline(false);

    expect(screen.getByText("Connect to the internet to send this.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Send/ })).toBeDisabled();
  });
});
