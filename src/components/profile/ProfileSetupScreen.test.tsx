import { apiMock, getRequestBodies, replyNever } from "@test/apiMock";
import { buildAccount } from "@test/factories";
import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/render";
import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

const NEW_ACCOUNT = buildAccount({
  displayName: null,
  dateOfBirth: null,
  hasHealthDataConsent: false,
  isProfileComplete: false,
});

function fillFields(overrides: Record<string, string> = {}) {
  const values = { Name: " Sam Taylor ", Day: "1", Month: "5", Year: "1990", ...overrides };
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}

async function submitWithConsent(overrides?: Record<string, string>) {
  fillFields(overrides);
  await userEvent.press(screen.getByRole("checkbox"));
  await pressButton("Continue");
}

beforeEach(() => renderApp({ account: NEW_ACCOUNT }));

it("prefills the email and leaves consent unticked", () => {
  expect(screen.getByLabelText("Contact email")).toHaveDisplayValue("sam@example.com");
  expect(screen.getByRole("checkbox")).not.toBeChecked();
});

it("saves the trimmed profile and opens Home", async () => {
  apiMock.onPut("/account/profile").reply(200, buildAccount());

  await submitWithConsent();

  await waitFor(() => expect(screen).toHavePathname("/"));
  expect(getRequestBodies("put", "/account/profile")).toEqual([
    {
      displayName: "Sam Taylor",
      dateOfBirth: "1990-05-01",
      email: "sam@example.com",
      hasHealthDataConsent: true,
    },
  ]);
});

it.each([
  [{ Name: "  " }, /Enter your name/],
  [{ Name: "a".repeat(101) }, /up to 100 characters/],
  [{ Day: "31", Month: "02" }, /doesn't exist/],
  [{ Year: "2999" }, /in the future/],
  [{ "Contact email": "sam@" }, /Enter an email address/],
  [{ "Contact email": "x@PrivateRelay.AppleID.com" }, /Apple's hidden addresses/],
  [{ "Contact email": "x@private.icloud.com" }, /Apple's hidden addresses/],
])("shows an inline error and sends nothing for %j", async (overrides, expectedMessage) => {
  await submitWithConsent(overrides);

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  expect(apiMock.history.put).toHaveLength(0);
});

it("requires consent", async () => {
  fillFields();

  await pressButton("Continue");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Tick the box/);
});

it("explains answers-only reports under 18", async () => {
  fillFields({ Year: String(new Date().getFullYear() - 16) });

  expect(await screen.findByText(/made from your answers alone/)).toBeOnTheScreen();
});

it("asks for a parent's or guardian's consent under 13", async () => {
  fillFields({ Year: String(new Date().getFullYear() - 10) });

  expect(await screen.findByRole("checkbox", { name: /parent or guardian/ })).toBeOnTheScreen();
});

it("unticks consent when the date of birth changes its wording", async () => {
  await userEvent.press(screen.getByRole("checkbox"));

  fillFields({ Year: String(new Date().getFullYear() - 10) });

  expect(await screen.findByRole("checkbox")).not.toBeChecked();
});

it("keeps an under-18's consent while the day of birth is retyped", async () => {
  fillFields({ Year: String(new Date().getFullYear() - 16) });
  await userEvent.press(screen.getByRole("checkbox"));

  await userEvent.clear(screen.getByLabelText("Day"));
  await userEvent.type(screen.getByLabelText("Day"), "2");

  expect(screen.getByRole("checkbox")).toBeChecked();
});

it("sends one request for a double press", async () => {
  apiMock.onPut("/account/profile").reply(replyNever);

  await submitWithConsent();
  await pressButton("Continue");

  expect(screen.getByRole("button", { name: "Continue" })).toBeBusy();
  expect(apiMock.history.put).toHaveLength(1);
});

it("keeps the text after a failed save", async () => {
  apiMock.onPut("/account/profile").networkError();

  await submitWithConsent({ Name: "Sam" });

  expect(await screen.findByRole("alert")).toHaveTextContent(/couldn't reach Toothnote/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sam");
});

it("returns to Welcome to use a different account", async () => {
  await pressButton("Use a different account");

  expect(screen).toHavePathname("/welcome");
});
