import { captureScreen } from "../captureScreen";
import { test } from "../fixtures";
import { createLaunchOptions } from "../launchOptions";
import { openStoredDraft } from "../newReportDraft";
import { expectHeading, pressButton } from "../pageActions";

test.use({
  launchOptions: createLaunchOptions([
    "--use-fake-device-for-media-stream",
    "--deny-permission-prompts",
  ]),
});

test("capture: permission denied", async ({ page, signIn }) => {
  await openStoredDraft(page, await signIn(), "photos");
  await pressButton(page, "Open camera");
  await expectHeading(page, "Toothnote needs your camera");
  await captureScreen(page, "capture-denied");
});
