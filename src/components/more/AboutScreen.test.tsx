import { pressButton } from "@test/pressButton";
import { renderApp } from "@test/render";
import { screen } from "@testing-library/react-native";

jest.mock("expo-constants", () => {
  const constants = jest.requireActual("expo-constants");
  return {
    ...constants,
    __esModule: true,
    default: { ...constants.default, expoConfig: { version: "2.3.4" } },
  };
});

beforeEach(() => renderApp({ url: "/about" }));

it("shows the configured version", () => {
  expect(screen.getByText("Version 2.3.4")).toBeOnTheScreen();
});

it.each([/not a diagnosis/, /as an X-ray can/, /never replaces a dentist/, /within 30 days/])(
  "states %s",
  (statement) => {
    expect(screen.getByText(statement)).toBeOnTheScreen();
  },
);

it("credits the practice, place and photo sources with their licences", async () => {
  await pressButton("Data credits");

  expect(screen.getByRole("link", { name: "Care Quality Commission" })).toHaveTextContent(
    /Open Government Licence v3.0/,
  );
  expect(screen.getByRole("link", { name: "GeoNames" })).toHaveTextContent(/CC BY 4.0/);
  expect(screen.getByRole("link", { name: /^Dentalai/ })).toHaveTextContent(/CC BY 4.0/);
});
