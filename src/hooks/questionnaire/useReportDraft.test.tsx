import { apiMock } from "@test/apiMock";
import { buildCompleteDraft } from "@test/newReportFactories";
import { READY_REPORT, REPORT_PATH } from "@test/newReportServer";
import { pressButton } from "@test/pressButton";
import { renderScreen } from "@test/render";
import { screen, waitFor } from "@testing-library/react-native";
import dayjs from "dayjs";

import { Button } from "@/components/ui";
import { createDraft } from "@/helpers/questionnaire/reportDraft";
import { setDraft } from "@/stores/reportDraftStore";

import { useReportDraft } from "./useReportDraft";

function DiscardButton() {
  const { progress, discardDraft } = useReportDraft();
  return progress && <Button label="Discard" onPress={discardDraft} />;
}

it("has no progress for a draft without an answer", async () => {
  setDraft(createDraft("photo"));
  await renderScreen(<DiscardButton />);

  expect(screen.queryByRole("button")).toBeNull();
});

it("discards the draft and its photos even when the server is unreachable", async () => {
  apiMock.onDelete(REPORT_PATH).networkError();
  setDraft(buildCompleteDraft({ reportId: READY_REPORT.id }));
  const { services } = await renderScreen(<DiscardButton />);

  await pressButton("Discard");

  expect(screen.queryByRole("button")).toBeNull();
  expect(services.photoFiles.deleteAllPhotos).toHaveBeenCalled();
});

it.each([
  { ageInDays: 29, expectedCallCount: 0 },
  { ageInDays: 30, expectedCallCount: 1 },
])(
  "calls deleteAllPhotos $expectedCallCount times for a draft that is $ageInDays days old",
  async ({ ageInDays, expectedCallCount }) => {
    setDraft(buildCompleteDraft({ createdAt: dayjs().subtract(ageInDays, "day").toISOString() }));

    const { services } = await renderScreen(<DiscardButton />);

    expect(services.photoFiles.deleteAllPhotos).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it("deletes a draft whose report became ready after Processing was closed", async () => {
  apiMock.onGet("/reports").reply(200, [READY_REPORT]);
  setDraft(buildCompleteDraft({ reportId: READY_REPORT.id }));

  const { services } = await renderScreen(<DiscardButton />);

  await waitFor(() => expect(services.photoFiles.deleteAllPhotos).toHaveBeenCalled());
  expect(screen.queryByRole("button")).toBeNull();
});
