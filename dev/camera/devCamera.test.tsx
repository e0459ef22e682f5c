import { buildCompleteDraft } from "@test/newReportFactories";
import { render, screen } from "@testing-library/react-native";

import { ActiveDraftContext } from "@/hooks/questionnaire/useActiveDraft";

import { devCamera } from "./devCamera";

jest.mock("expo-device", () => ({ isDevice: false }));

it("needs no permission and shows a drawn mouth on a simulator", async () => {
  await expect(devCamera.getPermission()).resolves.toBe("granted");

  render(
    <ActiveDraftContext value={buildCompleteDraft({}, { upper: { isConfirmed: false } })}>
      <devCamera.Preview
        ref={null}
        facing="front"
        isLightOn={false}
        onReady={jest.fn()}
        onError={jest.fn()}
      />
    </ActiveDraftContext>,
  );

  expect(screen.getByLabelText("Drawn mouth")).toBeOnTheScreen();
});
