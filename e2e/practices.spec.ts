import { listReports } from "@/api/generated";

import { expect, test } from "./fixtures";

const PRACTICE_PATH = "/practices/dev-leeds-complete";

test("suggests places for a partial name and lists matches nearest first", async ({
  page,
  signIn,
}) => {
  const { client } = await signIn({ subject: "returning-adult", profile: null });
  const { data: reports } = await listReports({ client });
  await page.goto(`/reports/${reports[0]?.id}`);
  await page.getByRole("button", { name: "Find a clinic" }).click();

  await page.getByRole("searchbox", { name: "Town or postcode" }).pressSequentially("Leed");
  await page.getByRole("button", { name: /Leeds.*West Yorkshire/ }).click();
  await expect(page.getByText("Looking near").locator("..")).toContainText("Leeds");
  await page.getByRole("radio", { name: "Distance" }).click();
  await page.getByRole("button", { name: "Show matches" }).click();

  await expect(page.getByRole("heading", { name: "Near Leeds" })).toBeVisible();
  const distancesKm = (await page.getByText(/^\d+\.\d km$/).allTextContents()).map(parseFloat);
  expect(new Set(distancesKm).size).toBeGreaterThan(3);
  expect(distancesKm).toEqual([...distancesKm].sort((first, second) => first - second));
});

test("sends no search for two characters and asks for three or more", async ({ page, signIn }) => {
  const searchedNames: string[] = [];
  page.on("request", (request) =>
    searchedNames.push(...new URL(request.url()).searchParams.getAll("name")),
  );
  await signIn();
  await page.clock.install();
  await page.goto("/clinics");
  const searchField = page.getByRole("searchbox", { name: "Practice name" });

  await searchField.fill("ab");
  await expect(page.getByText("Type 3 or more characters")).toBeVisible();
  await page.clock.runFor(2000);
  await searchField.fill("abb");

  await expect(page.getByRole("button", { name: /^Abbey/ }).first()).toBeVisible();
  expect(searchedNames).toEqual(["abb"]);
});

test("shows a clinic's map, address, hours, treatments and rating, and no phone number", async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.clock.setFixedTime("2027-01-08T10:00:00Z");
  await page.goto("/clinics");
  await page.getByRole("searchbox").fill("park dental leeds");
  await page.getByRole("button", { name: /^Park Dental 12 Park Row/ }).click();

  await expect(page.getByRole("img", { name: "Map showing Park Dental" })).toHaveJSProperty(
    "naturalWidth",
    780,
  );
  await expect(page.getByText("12 Park Row, Leeds, LS1 6CK").last()).toBeVisible();
  await expect(page.getByRole("listitem").filter({ hasText: "Today" })).toHaveText(
    /^Friday · Today\s*08:30 – 16:30$/,
  );
  await expect(page.getByText("Root canal")).toBeVisible();
  await expect(page.getByText("4.6 (212 Google ratings)")).toBeVisible();
  await expect(page.locator("body")).not.toContainText(/(\d[ ()-]*){10}/, { useInnerText: true });
});

test("opens directions to the practice's address outside the app", async ({
  page,
  context,
  signIn,
}) => {
  await context.route("https://www.google.com/**", (route) => route.fulfill({ body: "" }));
  await signIn();
  await page.goto(PRACTICE_PATH);
  const mapsRequest = context.waitForEvent("request", (request) =>
    request.url().includes("/maps/dir/"),
  );

  await page.getByRole("button", { name: "Directions" }).click();

  const { searchParams } = new URL((await mapsRequest).url());
  expect(searchParams.get("destination")).toBe("12 Park Row, Leeds, LS1 6CK");
});
