import { readdirSync } from "node:fs";
import path from "node:path";

import sharp from "sharp";

import { listReports } from "@/api/generated";

import { environment } from "./environment";
import { expect, test } from "./fixtures";
import { createLaunchOptions } from "./launchOptions";
import { openStoredDraft } from "./newReportDraft";
import { takeAllPhotos } from "./newReportSteps";
import { expectHeading, pressButton } from "./pageActions";

// With a video input, the dev entry hands in the real expo-camera.
const FRAME_PATH = path.join(environment.outputDirectory, "cameraFrame.mjpeg");
test.use({
  launchOptions: createLaunchOptions([
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${FRAME_PATH}`,
    "--deny-permission-prompts",
  ]),
});

/** The position of the drawn mark on tooth 36, as fractions of the square. */
const MARK_POSITION = { x: 0.773, y: 0.458 };

// The black bands are the part of a 4:3 frame that lies outside the viewfinder.
test.beforeAll(async () => {
  await sharp("server/dev/mouths/lower.jpg")
    .resize(960)
    .extend({ left: 160, right: 160, background: "black" })
    .jpeg()
    .toFile(FRAME_PATH);
});

async function readLuma(photoPath: string, { x, y }: typeof MARK_POSITION) {
  const { data, info } = await sharp(photoPath)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return data[Math.floor(y * info.height) * info.width + Math.floor(x * info.width)];
}

test("a denied camera permission shows the explanation and a Settings link, and goes no further", async ({
  page,
  signIn,
}) => {
  await openStoredDraft(page, await signIn(), "photos");

  await pressButton(page, "Open camera");

  await expect(page.getByText(/We can't make your report without three photos/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Take photo" })).toBeHidden();
  await page.goto("/new-report/processing");
  await expectHeading(page, "Now for three photos");
});

test("the server receives the viewfinder's square, unmirrored", async ({
  page,
  context,
  signIn,
}) => {
  await context.grantPermissions(["camera"]);
  const user = await signIn();
  await openStoredDraft(page, user, "photos");

  await takeAllPhotos(page);

  await expectHeading(page, "Your tooth map");
  const [report] = (await listReports({ client: user.client })).data;
  const fileName = readdirSync(environment.photoDirectory).find((name) =>
    name.startsWith(`${report?.id}-lower`),
  );
  const photoPath = path.join(environment.photoDirectory, String(fileName));
  expect(await readLuma(photoPath, { x: 0.01, y: 0.01 })).toBeGreaterThan(120);
  expect(await readLuma(photoPath, MARK_POSITION)).toBeLessThan(60);
  expect(await readLuma(photoPath, { ...MARK_POSITION, x: 1 - MARK_POSITION.x })).toBeGreaterThan(
    160,
  );
});
